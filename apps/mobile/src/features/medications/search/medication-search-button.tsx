import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';

import {
  BUTTON_HEIGHT,
  createThemedStyles,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useColors,
} from '../../../ui/index.ts';
import { QuotaBadge } from '../quota/quota-badge.tsx';

export function MedicationSearchButton(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable onPress={() => router.push('/medications')} style={styles.button}>
      <MagnifyingGlassIcon size={22} color={colors.secondaryText} />
      <Row isFlexible isSpaced isWrapping gap="xs">
        <Text color="secondaryText">Search a medication</Text>
        <QuotaBadge />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
