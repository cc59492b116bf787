import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import type { ReactElement } from 'react';

import { Column, Row, Text, useColors } from '../../ui/index.ts';

const BENEFITS = [
  { icon: InfinityIcon, label: 'Unlimited medication searches' },
  { icon: CloudArrowDownIcon, label: 'Medications and menus, offline' },
  { icon: ChartLineUpIcon, label: '365 days of history and trends' },
  { icon: FilePdfIcon, label: 'Reports for your clinician' },
];

export function PremiumBenefits(): ReactElement {
  const colors = useColors();
  return (
    <Column gap="md">
      {BENEFITS.map(({ icon: BenefitIcon, label }) => (
        <Row key={label} gap="md">
          <BenefitIcon size={24} color={colors.brand} duotoneColor={colors.brand} weight="duotone" />
          <Text>{label}</Text>
        </Row>
      ))}
    </Column>
  );
}
