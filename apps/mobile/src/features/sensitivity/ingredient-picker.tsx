import { type Ingredient, searchTriggers } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { upperFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { EmptyState, ListCard, ListRow, Screen, SearchField, StackHeader } from '../../ui/index.ts';

export function IngredientPicker({ onSelect }: { onSelect: (ingredient: Ingredient) => void }): ReactElement {
  const [term, setTerm] = useState('');
  const ingredients = searchTriggers(term);
  return (
    <Screen
      header={
        <>
          <StackHeader title="Choose an ingredient" />
          <SearchField label="Search ingredients" value={term} onChangeText={setTerm} />
        </>
      }
    >
      {ingredients.length === 0 ? (
        <EmptyState
          emoji={searchEmoji}
          title="No match"
          message="This list holds ingredients that can come from mammals. Try a broader word, such as dairy or meat."
        />
      ) : (
        <ListCard>
          {ingredients.map((ingredient) => (
            <ListRow
              key={ingredient.key}
              title={ingredient.name}
              subtitle={upperFirst(ingredient.otherNames.join(', '))}
              onPress={() => onSelect(ingredient)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
