import type { ReactElement } from 'react';

import { Text } from './text.tsx';

export const DISCLAIMER = 'Reference only, not medical advice. Ask your clinician.';

export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
      {DISCLAIMER}
    </Text>
  );
}
