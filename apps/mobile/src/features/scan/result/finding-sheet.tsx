import { type Finding, formatIngredientName } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import { Button, FindingCard, Sheet, Text } from '../../../ui/index.ts';

export function FindingSheet({ finding, onClose }: { finding: Finding; onClose: () => void }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="subtitle">
        {formatIngredientName(finding.name.replaceAll(/\s+/g, ' '))}
      </Text>
      <FindingCard finding={finding} title="Why it matters" onOpenSource={openUrl} />
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
