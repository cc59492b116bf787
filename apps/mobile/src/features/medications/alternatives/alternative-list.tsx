import {
  type Alternative,
  type AlternativeRanking,
  filterMatches,
  formatCount,
  formatForm,
  formatMedicationTitle,
  getReleaseType,
  listFilterOptions,
  type MedicationRecord,
} from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { CacheNotice } from '../../../store/index.ts';
import { Column, FilterChip, FilterChipBar, Notice, PageTitle } from '../../../ui/index.ts';
import { MedicationList } from '../medication-list.tsx';
import { describeLabels, NO_ALTERNATIVE_ADVICE } from './describe-alternatives.ts';

type AlternativeListProps = {
  record: MedicationRecord;
  ranking: AlternativeRanking;
  cachedAt: string | null;
};

export function AlternativeList({
  record,
  ranking: { alternatives, isTriggerFree },
  cachedAt,
}: AlternativeListProps): ReactElement {
  const [form, setForm] = useState<string>();
  const formOptions = listFilterOptions(alternatives, {}, 'form');
  const isModifiedRelease = getReleaseType(record).timing !== 'immediate';
  const switchAdvice = `Your pharmacist decides on a switch.${isModifiedRelease ? ' Slow-release versions are not always interchangeable.' : ''}`;
  const sameMedicine = `Same active ingredients, strength and route as ${formatMedicationTitle(record)}.`;

  const header = (
    <Column gap="md">
      <PageTitle
        title={
          isTriggerFree
            ? `${formatCount(alternatives.length, 'version')} with no known trigger`
            : 'No other version is clear at your level'
        }
        description={isTriggerFree ? sameMedicine : `${sameMedicine} Fewest concerns first.`}
      />
      <CacheNotice cachedAt={cachedAt} />
      {isTriggerFree ? (
        <Notice tone="brand" message={switchAdvice} />
      ) : (
        <Notice tone="brand" title={switchAdvice} message={NO_ALTERNATIVE_ADVICE} />
      )}
      {formOptions.length > 1 && (
        <FilterChipBar>
          <FilterChip label="All" isSelected={form === undefined} onPress={() => setForm(undefined)} />
          {formOptions.map(({ value, label }) => (
            <FilterChip
              key={value}
              label={label}
              isSelected={form === value}
              onPress={() => setForm(value)}
            />
          ))}
        </FilterChipBar>
      )}
    </Column>
  );
  return (
    <MedicationList
      items={filterMatches(alternatives, { form })}
      header={header}
      getSubtitle={describeAlternative}
    />
  );
}

function describeAlternative(alternative: Alternative): string {
  return [formatForm(alternative.form ?? ''), ...describeLabels(alternative)].join('\n');
}
