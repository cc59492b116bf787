import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, fonts, radii, spacing, Text, Touchable, useColors } from '../ui/index.ts';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: HouseIcon },
  { routeName: 'dining', label: 'Dining', icon: ForkKnifeIcon },
  { routeName: 'scan', label: 'Scan', icon: ScanIcon },
  { routeName: 'log', label: 'Log', icon: NotebookIcon },
  { routeName: 'community', label: 'Community', icon: UsersThreeIcon },
];

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {TABS.map(({ routeName, label, icon: TabIcon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'brand' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => route && navigateToTab(route.key)}
            style={styles.tab}
          >
            {routeName === 'scan' ? (
              <View style={styles.scanButton}>
                <TabIcon size={28} color={colors.onBrand} weight="bold" />
              </View>
            ) : (
              <>
                <TabIcon size={26} color={colors[color]} weight={isSelected ? 'fill' : 'regular'} />
                <Text color={color} allowFontScaling={false} style={styles.label}>
                  {label}
                </Text>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
  scanButton: {
    width: 54,
    height: 52,
    borderRadius: radii.card - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
}));
