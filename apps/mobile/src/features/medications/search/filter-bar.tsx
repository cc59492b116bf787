import type { Bucket, FilterField, FilterOption, MedicationFilter } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip, FilterChipBar, SCREEN_MARGIN, spacing, VERDICTS } from '../../../ui/index.ts';
import { FilterSheet } from './filter-sheet.tsx';

type FilterBarProps = {
  term: string;
  filter: MedicationFilter;
  onChange: (filter: MedicationFilter) => void;
};

export function isFilterActive(filter: MedicationFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

export function FilterBar({ term, filter, onChange }: FilterBarProps): ReactElement {
  const [openField, setOpenField] = useState<FilterField | null>(null);
  const [strengthLabel, setStrengthLabel] = useState('');
  const isSafeOnly = filter.verdict === 'safe';
  const otherVerdict = isSafeOnly ? undefined : (filter.verdict as Bucket | undefined);

  function selectOption(field: FilterField, option: FilterOption | undefined): void {
    if (field === 'strength') setStrengthLabel(option?.label ?? '');
    onChange({ ...filter, [field]: option?.value });
    setOpenField(null);
  }

  function renderSheetChip(field: FilterField, name: string, valueLabel: string | undefined): ReactElement {
    return (
      <FilterChip
        label={valueLabel ?? name}
        isSelected={valueLabel ? true : undefined}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <FilterChipBar>
        <FilterChip label="All" isSelected={!isFilterActive(filter)} onPress={() => onChange({})} />
        <FilterChip
          label={VERDICTS.safe.labels.medication}
          isSelected={isSafeOnly}
          onPress={() => onChange({ ...filter, verdict: isSafeOnly ? undefined : 'safe' })}
        />
        {renderSheetChip('form', 'Form', filter.form)}
        {renderSheetChip('strength', 'Strength', filter.strength && (strengthLabel || filter.strength))}
        {renderSheetChip('verdict', 'Verdict', otherVerdict && VERDICTS[otherVerdict].labels.medication)}
      </FilterChipBar>
      {openField && (
        <FilterSheet
          term={term}
          filter={filter}
          field={openField}
          onSelect={(option) => selectOption(openField, option)}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md } });
