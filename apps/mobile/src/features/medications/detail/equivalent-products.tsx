import { formatLabeler, formatName, type MedicationDetail } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { Button, ListCard, ListRow, Section } from '../../../ui/index.ts';

const COLLAPSED_ROW_COUNT = 4;

export function EquivalentProducts({
  products,
}: {
  products: MedicationDetail['equivalentProducts'];
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (products.length === 0) return null;

  const visibleProducts = isExpanded ? products : products.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title="Same ingredients, other labels">
      <ListCard>
        {visibleProducts.map(({ sourceId, name, labeler, packageNdcs }) => (
          <ListRow
            key={sourceId}
            title={formatLabeler(labeler ?? name)}
            subtitle={
              packageNdcs.length > 0
                ? `${formatName(name)} · NDC ${packageNdcs.join(', ')}`
                : formatName(name)
            }
          />
        ))}
      </ListCard>
      {visibleProducts.length < products.length && (
        <Button variant="plain" label={`Show all ${products.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
