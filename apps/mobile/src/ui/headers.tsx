import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { bandColors } from './colors.ts';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radii, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useIsNarrow } from './use-text-width.ts';

/** Goes to Home when there is no previous screen, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ isClose }: { isClose?: boolean }): ReactElement {
  return (
    <IconButton
      icon={isClose ? XIcon : CaretLeftIcon}
      label={isClose ? 'Close' : 'Back'}
      onPress={navigateBack}
    />
  );
}

type StackHeaderProps = { title?: string; isClose?: boolean; children?: ReactNode };

/** The header of a pushed screen; `children` are its trailing actions. */
export function StackHeader({ title, isClose, children }: StackHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <BackButton isClose={isClose} />
      <Column isFlexible>
        {title && (
          <Text role="heading" variant="section" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

type TabHeaderProps = { title: string; overline?: string; children?: ReactNode };

/** The header of a tab, always with the Emergency button; `children` follow that button. */
export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row isSpaced isWrapping>
      <Column>
        {overline && (
          <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant={isNarrow ? 'subtitle' : 'title'}>
          {title}
        </Text>
      </Column>
      <Row>
        <EmergencyButton />
        {children}
      </Row>
    </Row>
  );
}

export function EmergencyButton({ isIconOnly }: { isIconOnly?: boolean }): ReactElement {
  return (
    <Touchable
      aria-label="Emergency"
      onPress={() => router.push('/emergency')}
      style={styles.emergencyButton}
    >
      <FirstAidIcon size={18} color={bandColors.emergency.text} weight="fill" />
      {!isIconOnly && (
        <Text variant="detailStrong" maxFontSizeMultiplier={1.3} style={{ color: bandColors.emergency.text }}>
          Emergency
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  emergencyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: bandColors.emergency.background,
  },
});
