import type { City } from '@alpha-gal/domain';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';

import { ListCard, ListRow, useColors } from '../../../ui/index.ts';

type CitySuggestionsProps = { cities: City[]; onSelect: (city: City) => void };

export function CitySuggestions({ cities, onSelect }: CitySuggestionsProps): ReactElement | null {
  const colors = useColors();
  if (cities.length === 0) return null;
  return (
    <ListCard>
      {cities.map((city) => (
        <ListRow
          key={city.id}
          leading={<MapPinIcon size={22} color={colors.brand} weight="fill" />}
          title={`${city.name}, ${city.state}`}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListCard>
  );
}
