import {
  type Bucket,
  type FilterField,
  type FilterOption,
  listFilterOptions,
  type MedicationFilter,
} from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { Button, FilterChip, Row, Sheet, Text, VERDICTS } from '../../../ui/index.ts';
import { RatedMatches } from './rated-matches.tsx';

const COLLAPSED_OPTION_COUNT = 24;

type FilterSheetProps = {
  term: string;
  filter: MedicationFilter;
  field: FilterField;
  /** Receives undefined when the user clears the field. */
  onSelect: (option: FilterOption | undefined) => void;
  onClose: () => void;
};

export function FilterSheet({ term, filter, field, onSelect, onClose }: FilterSheetProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function renderOptions(options: FilterOption[]): ReactElement {
    const visibleOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);
    return (
      <>
        <Row isWrapping>
          <FilterChip
            label={`Any ${field}`}
            isSelected={filter[field] === undefined}
            onPress={() => onSelect(undefined)}
          />
          {visibleOptions.map((option) => (
            <FilterChip
              key={option.value}
              label={`${field === 'verdict' ? VERDICTS[option.value as Bucket].labels.medication : option.label} (${option.matchCount})`}
              isSelected={filter[field] === option.value}
              onPress={() => onSelect(option)}
            />
          ))}
        </Row>
        {visibleOptions.length < options.length && (
          <Button variant="plain" label={`Show all ${options.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </>
    );
  }

  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="subtitle">
        Which {field}?
      </Text>
      <RatedMatches term={term} renderStatus={(status) => status} onClear={() => onSelect(undefined)}>
        {(matches) => renderOptions(listFilterOptions(matches, filter, field))}
      </RatedMatches>
    </Sheet>
  );
}
