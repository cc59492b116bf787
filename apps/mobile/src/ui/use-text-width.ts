import { useWindowDimensions } from 'react-native';

const MAX_NARROW_WIDTH = 370;
const MAX_SINGLE_COLUMN_WIDTH = 260;

/** The screen's width in points of text at its default size: larger text leaves less. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone, or with text a little larger: a chip no longer fits beside a name. */
export function useIsNarrow(): boolean {
  return useTextWidth() <= MAX_NARROW_WIDTH;
}

/** True with text so large that a long word needs the whole width. */
export function useIsSingleColumn(): boolean {
  return useTextWidth() <= MAX_SINGLE_COLUMN_WIDTH;
}
