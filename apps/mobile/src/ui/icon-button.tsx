import type { Icon } from 'phosphor-react-native';
import { createContext, type ReactElement, use } from 'react';

import type { BandColors } from './colors.ts';
import { createThemedStyles, useColors } from './theme.ts';
import { radii } from './tokens.ts';
import { Touchable } from './touchable.tsx';

/** The band behind the controls, so that they take its colors. */
export const BandContext = createContext<BandColors | null>(null);

type IconButtonProps = { icon: Icon; label: string; onPress: () => void; isFilled?: boolean };

export function IconButton({ icon: ButtonIcon, label, onPress, isFilled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const band = use(BandContext);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, band && styles.onBand]}>
      <ButtonIcon size={22} color={band?.text ?? colors.text} weight={isFilled ? 'fill' : 'regular'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onBand: { borderWidth: 0, backgroundColor: 'rgba(0, 0, 0, 0.13)' },
}));
