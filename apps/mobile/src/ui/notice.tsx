import type { Icon } from 'phosphor-react-native';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from './colors.ts';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { radii, spacing } from './tokens.ts';

const TONES = {
  brand: { color: 'brand', tint: 'brandTint' },
  neutral: { color: 'unknownText', tint: 'unknownTint' },
  caution: { color: 'cautionText', tint: 'cautionTint' },
  avoid: { color: 'avoidText', tint: 'avoidTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

type NoticeProps = {
  message: string;
  title?: string;
  icon?: Icon;
  /** `caution` and `avoid` are for verdicts and emergencies only. */
  tone?: keyof typeof TONES;
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  icon: NoticeIcon = InfoIcon,
  tone = 'neutral',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { color, tint } = TONES[tone];
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <NoticeIcon size={20} color={colors[color]} weight="bold" />
      <Column gap="xs" isFlexible>
        {title && (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'detail' : 'detailStrong'} color={title ? 'text' : color}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

export function OfflineNotice({ message }: { message: string }): ReactElement {
  return <Notice icon={CloudSlashIcon} message={message} />;
}

/** A remark under a card, without a background. */
export function Footnote({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Row align="flex-start">
      <InfoIcon size={20} color={colors.secondaryText} />
      <Column isFlexible>
        <Text variant="detail" color="secondaryText">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
