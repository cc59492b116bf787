import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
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
  children,
  isPlain,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={isPlain ? 'body' : 'bodyStrong'}>{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && <CaretRightIcon size={18} color={colors.secondaryText} />
      )}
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
  children: { marginTop: spacing.xs, alignItems: 'flex-start' },
  trailing: { maxWidth: '55%' },
});
