import { hasIngredientData } from '@alpha-gal/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  Text,
  useColors,
  VERDICTS,
} from '../../../ui/index.ts';
import { describeSafeCount } from '../descriptions.ts';
import type { RatedChain } from '../search/use-dining-search.ts';

const MAX_PIN_FONT_SCALE = 1.2;

type PlacePinProps = { chain: RatedChain; isSelected: boolean; onPress: () => void };

/** Shows the count of safe dishes, or a question mark where no ingredient list could give one. */
export function PlacePin({ chain, isSelected, onPress }: PlacePinProps): ReactElement {
  const colors = useColors();
  const hasData = hasIngredientData(chain);
  const PinIcon = VERDICTS[hasData ? 'safe' : 'unknown'].icon;
  const iconColor = chain.counts.safe > 0 ? colors.safeText : colors.unknownText;
  return (
    <Pin label={`${chain.name}, ${describeSafeCount(chain)}`} isSelected={isSelected} onPress={onPress}>
      <PinIcon
        size={18}
        color={isSelected ? colors.onBrand : iconColor}
        weight={hasData && chain.counts.safe === 0 ? 'regular' : 'fill'}
      />
      {hasData && (
        <Text
          variant="detailStrong"
          color={isSelected ? 'onBrand' : 'text'}
          maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}
        >
          {chain.counts.safe}
        </Text>
      )}
    </Pin>
  );
}

export function ClusterPin({
  placeCount,
  onPress,
}: {
  placeCount: number;
  onPress: () => void;
}): ReactElement {
  return (
    <Pin label={`${placeCount} places. Zoom in`} onPress={onPress}>
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}>
        {placeCount} places
      </Text>
    </Pin>
  );
}

export function UserDot(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Your location" style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

type PinProps = { label: string; isSelected?: boolean; onPress: () => void; children: ReactNode };

/** The map delivers touches to its markers itself; `onPress` here serves screen readers. */
function Pin({ label, isSelected, onPress, children }: PinProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onPress}
      style={styles.target}
    >
      <View style={[styles.pin, isSelected && styles.selected]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 34,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)',
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.surface },
  halo: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: `${colors.hrv}33` },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.hrv,
  },
}));
