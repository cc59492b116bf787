import { MAX_DINING_TERM_LENGTH } from '@alpha-gal/api';
import type { City, Coordinates } from '@alpha-gal/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';

import {
  Column,
  EmergencyButton,
  Row,
  Screen,
  SearchField,
  useIsNarrow,
  useShowToast,
} from '../../../ui/index.ts';
import { DiningMap } from '../map/dining-map.tsx';
import { CitySuggestions } from './city-suggestions.tsx';
import { DEFAULT_RADIUS_MILES, FilterBar } from './filter-bar.tsx';
import { LocationPrompt } from './location-prompt.tsx';
import { PlaceList } from './place-list.tsx';
import { type DiningFilters, type SearchArea, useDiningSearch } from './use-dining-search.ts';
import { useUserPosition } from './use-user-position.ts';

const TYPING_DELAY_MS = 200;

export function DiningScreen(): ReactElement {
  const showToast = useShowToast();
  const isNarrow = useIsNarrow();
  const [isMapShown, setIsMapShown] = useState(false);
  const [text, setText] = useState('');
  const [debouncedTerm] = useDebounce(text.trim(), TYPING_DELAY_MS);
  const term = text === '' ? '' : debouncedTerm;
  const [filters, setFilters] = useState<DiningFilters>({
    radiusMiles: DEFAULT_RADIUS_MILES,
    hasSafeDishes: false,
  });
  const { status, position, requestPosition } = useUserPosition();
  /** Null lists the chains instead of an area. */
  const [chosenArea, setChosenArea] = useState<SearchArea | 'near-user' | null>('near-user');
  const area = useMemo((): SearchArea | null => {
    if (chosenArea !== 'near-user') return chosenArea;
    return position && { center: position, name: 'you', distanceOrigin: position };
  }, [chosenArea, position]);
  const search = useDiningSearch(area, term, filters);

  function selectCity(city: City): void {
    Keyboard.dismiss();
    setText('');
    setFilters({ ...filters, radiusMiles: DEFAULT_RADIUS_MILES });
    setChosenArea({ center: city, name: `${city.name}, ${city.state}`, distanceOrigin: city });
  }

  function selectMapArea(center: Coordinates, radiusMiles: number): void {
    setFilters({ ...filters, radiusMiles });
    setChosenArea({ center, name: 'the map’s center', distanceOrigin: position, isMapArea: true });
  }

  async function selectUserPosition(): Promise<void> {
    if (await requestPosition()) {
      if (area?.isMapArea) setFilters((previous) => ({ ...previous, radiusMiles: DEFAULT_RADIUS_MILES }));
      setChosenArea('near-user');
    } else if (area) {
      showToast({ message: 'We can’t get your location. Check Settings, or search for a city.' });
    }
  }

  const controls = (
    <>
      <Row>
        <Column isFlexible>
          <SearchField
            label="Restaurant or city"
            placeholder={isNarrow ? 'Search' : 'Restaurant or city'}
            maxLength={MAX_DINING_TERM_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() =>
              search.chains.length === 0 && search.cities[0] && selectCity(search.cities[0])
            }
          />
        </Column>
        <EmergencyButton isIconOnly={isNarrow && text !== ''} />
      </Row>
      <FilterBar
        filters={filters}
        cuisines={search.cuisines}
        hasArea={area !== null}
        isMapShown={isMapShown}
        onChange={setFilters}
        onToggleMap={() => setIsMapShown(!isMapShown)}
      />
    </>
  );
  const areaChoices =
    term === '' ? (
      !area &&
      !search.pendingRequest?.error && (
        <LocationPrompt status={status} onRequestPosition={selectUserPosition} />
      )
    ) : (
      <CitySuggestions cities={search.cities} onSelect={selectCity} />
    );

  if (isMapShown) {
    return (
      <DiningMap
        search={search}
        area={area}
        position={position}
        onRecenter={selectUserPosition}
        onSearchArea={selectMapArea}
      >
        {controls}
        {areaChoices}
      </DiningMap>
    );
  }
  return (
    <Screen isTab isFixed header={controls}>
      <PlaceList
        search={search}
        area={area}
        term={term}
        filters={filters}
        onShowChains={() => setChosenArea(null)}
        onClearFilters={() => setFilters({ radiusMiles: filters.radiusMiles, hasSafeDishes: false })}
      >
        {areaChoices}
      </PlaceList>
    </Screen>
  );
}
