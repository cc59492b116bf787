import type { ReactElement } from 'react';

import { Card, Footnote, ListCard, Section, Text } from '../../../ui/index.ts';
import { CountRow } from './count-row.tsx';
import type { TrendCount } from './trend-counts.ts';

type CountSectionProps = {
  title: string;
  counts: TrendCount[];
  emptyMessage: string;
  footnote?: string;
  onOpen: (count: TrendCount) => void;
};

export function CountSection({
  title,
  counts,
  emptyMessage,
  footnote,
  onOpen,
}: CountSectionProps): ReactElement {
  return (
    <Section title={title}>
      {counts.length > 0 ? (
        <ListCard>
          {counts.map((count) => (
            <CountRow key={count.id} count={count} onOpen={onOpen} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="secondaryText">{emptyMessage}</Text>
        </Card>
      )}
      {counts.length > 0 && footnote && <Footnote message={footnote} />}
    </Section>
  );
}
