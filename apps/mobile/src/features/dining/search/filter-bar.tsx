import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { type ReactElement, useState } from 'react';

import { FilterChip, FilterChipBar, Row, Section, Sheet } from '../../../ui/index.ts';
import type { DiningFilters } from './use-dining-search.ts';

export const DEFAULT_RADIUS_MILES = 5;

const RADIUS_OPTIONS = [1, 2, 5, 10, 25, 50].map((value) => ({ value, label: `${value} mi` }));
const RATING_OPTIONS = [
  { value: undefined, label: 'Any rating' },
  ...[3, 4, 4.5].map((value) => ({ value, label: `★ ${value} and up` })),
];

type FilterBarProps = {
  filters: DiningFilters;
  cuisines: string[];
  /** Distance and rating belong to locations, so they need an area. */
  hasArea: boolean;
  isMapShown: boolean;
  onChange: (filters: DiningFilters) => void;
  onToggleMap: () => void;
};

export function FilterBar({
  filters,
  cuisines,
  hasArea,
  isMapShown,
  onChange,
  onToggleMap,
}: FilterBarProps): ReactElement {
  return (
    <FilterChipBar>
      <FilterChip
        icon={isMapShown ? ListBulletsIcon : MapTrifoldIcon}
        label={isMapShown ? 'List' : 'Map'}
        onPress={onToggleMap}
      />
      {hasArea && (
        <OptionChip
          title="Distance"
          label={`${filters.radiusMiles} mi`}
          isActive={filters.radiusMiles !== DEFAULT_RADIUS_MILES}
          options={RADIUS_OPTIONS}
          value={filters.radiusMiles}
          onChange={(radiusMiles) => onChange({ ...filters, radiusMiles })}
        />
      )}
      <FilterChip
        icon={CheckCircleIcon}
        label="Safe dishes for me"
        isSelected={filters.hasSafeDishes}
        onPress={() => onChange({ ...filters, hasSafeDishes: !filters.hasSafeDishes })}
      />
      <OptionChip
        title="Cuisine"
        label={filters.cuisine ?? 'Cuisine'}
        isActive={filters.cuisine !== undefined}
        options={[
          { value: undefined, label: 'Any cuisine' },
          ...cuisines.map((value) => ({ value, label: value })),
        ]}
        value={filters.cuisine}
        onChange={(cuisine) => onChange({ ...filters, cuisine })}
      />
      {hasArea && (
        <OptionChip
          title="Minimum rating"
          label={filters.minRating ? `★ ${filters.minRating} and up` : 'Rating'}
          isActive={filters.minRating !== undefined}
          options={RATING_OPTIONS}
          value={filters.minRating}
          onChange={(minRating) => onChange({ ...filters, minRating })}
        />
      )}
    </FilterChipBar>
  );
}

type OptionChipProps<Value> = {
  title: string;
  label: string;
  isActive: boolean;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

function OptionChip<Value>({
  title,
  label,
  isActive,
  options,
  value,
  onChange,
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <FilterChip label={label} isSelected={isActive || undefined} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <Section title={title}>
            <Row isWrapping>
              {options.map((option) => (
                <FilterChip
                  key={option.label}
                  label={option.label}
                  isSelected={option.value === value}
                  onPress={() => selectOption(option.value)}
                />
              ))}
            </Row>
          </Section>
        </Sheet>
      )}
    </>
  );
}
