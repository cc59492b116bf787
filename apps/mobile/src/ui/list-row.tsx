import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useIsNarrow, useIsSingleColumn } from './use-text-width.ts';

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** An icon or a control that replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** A chip or a value that replaces the chevron, and moves under the text where it would squeeze it. */
  status?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** Sets the title in regular weight, for long lists of plain values. */
  isPlain?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  status,
  children,
  isPlain,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const isSingleColumn = useIsSingleColumn();
  // On a narrow screen, the badges in `children` need the chevron's width.
  const hasChevron = onPress && !status && !(isNarrow && children);
  const chevron = hasChevron && <CaretRightIcon size={18} color={colors.secondaryText} />;
  const accessory = trailing || (!isNarrow && status) || chevron;
  const content = (
    <>
      {!isSingleColumn && leading}
      <View style={styles.text}>
        {isSingleColumn && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        <Text variant={isPlain ? 'body' : 'bodyStrong'}>{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.stacked}>{children}</View> : null}
        {isNarrow && status ? <View style={styles.stacked}>{status}</View> : null}
      </View>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  stackedLeading: { marginBottom: spacing.xs, alignItems: 'flex-start' },
  stacked: { marginTop: spacing.xs, alignItems: 'flex-start' },
  accessory: { maxWidth: '55%' },
});
