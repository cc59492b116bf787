import type { ReportReason } from '@alpha-gal/api';
import type { ReactElement } from 'react';

import { Button, Column, ListCard, ListRow, Sheet, Text } from '../../../ui/index.ts';

const REASONS: { reason: ReportReason; label: string }[] = [
  { reason: 'unsafe-advice', label: 'Unsafe or false health advice' },
  { reason: 'harassment', label: 'Harassment or bullying' },
  { reason: 'offensive', label: 'Offensive content' },
  { reason: 'spam', label: 'Spam or advertising' },
  { reason: 'other', label: 'Something else' },
];

type ReportSheetProps = { onReport: (reason: ReportReason) => void; onClose: () => void };

export function ReportSheet({ onReport, onClose }: ReportSheetProps): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <Column gap="sm">
        <Text role="heading" variant="subtitle">
          Why are you reporting this?
        </Text>
        <Text color="secondaryText">The author isn’t told who reported it, and you won’t see it again.</Text>
      </Column>
      <ListCard>
        {REASONS.map(({ reason, label }) => (
          <ListRow key={reason} title={label} onPress={() => onReport(reason)} />
        ))}
      </ListCard>
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
