import type { ReactElement } from 'react';

import { Text } from './text.tsx';
import { useIsNarrow } from './use-text-width.ts';

export const DISCLAIMER = 'Reference only, not medical advice. Ask your clinician.';

export function Disclaimer(): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
      {isNarrow ? DISCLAIMER.replace('. ', '.\n') : DISCLAIMER}
    </Text>
  );
}
