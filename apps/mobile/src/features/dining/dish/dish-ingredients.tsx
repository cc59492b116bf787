import type { RatedDish } from '@alpha-gal/domain';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import { Column, ListCard, ListRow, Section, TextLink } from '../../../ui/index.ts';

export function DishIngredients({ dish: { item, rating } }: { dish: RatedDish }): ReactElement {
  const openUrl = useOpenUrl();
  const addedNames = item.ingredientList.ingredients
    .filter(({ role, name }) => role === 'implied' && !item.declaredAllergens.includes(name))
    .map(({ name }) => name);
  const facts = Object.entries({
    'Published ingredients': item.ingredientText ?? 'None that we could find',
    'Declared allergens': item.declaredAllergens.join(', ').replaceAll('-', ' '),
    'From the name or the kitchen’s disclosures': addedNames.join(', '),
    'We don’t recognize': rating.unrecognizedNames.map(({ name }) => name.toLowerCase()).join(', '),
  });

  return (
    <Section title="Ingredients">
      <Column gap="lg">
        <ListCard>
          {facts
            .filter(([, text]) => text !== '')
            .map(([title, text]) => (
              <ListRow key={title} title={title} subtitle={upperFirst(text)} />
            ))}
        </ListCard>
        <TextLink label="Open the menu’s source" onPress={() => openUrl(item.sourceUrl)} />
      </Column>
    </Section>
  );
}
