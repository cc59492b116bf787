import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import type { ReactElement } from 'react';

import { Button, Column, Emoji, Row, Sheet, Text, useColors } from '../../ui/index.ts';

const BENEFITS = [
  { icon: InfinityIcon, label: 'Unlimited medication searches' },
  { icon: CloudArrowDownIcon, label: 'The whole database, offline' },
  { icon: ChartLineUpIcon, label: '365 days of history and trends' },
  { icon: FilePdfIcon, label: 'Reports for your clinician' },
];

type PaywallSheetProps = { title: string; message: string; onClose: () => void };

export function PaywallSheet({ title, message, onClose }: PaywallSheetProps): ReactElement {
  const colors = useColors();
  return (
    <Sheet onClose={onClose}>
      <Column gap="sm">
        <Emoji source={pillEmoji} size={64} />
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
      <Column gap="md">
        <Text variant="detailStrong" color="secondaryText">
          Premium, which is not on sale yet, will add
        </Text>
        {BENEFITS.map(({ icon: BenefitIcon, label }) => (
          <Row key={label} gap="md">
            <BenefitIcon size={24} color={colors.brand} duotoneColor={colors.brand} weight="duotone" />
            <Text>{label}</Text>
          </Row>
        ))}
      </Column>
      <Button label="Not now" onPress={onClose} />
    </Sheet>
  );
}
