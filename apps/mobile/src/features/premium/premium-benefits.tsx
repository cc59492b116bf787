import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import type { ReactElement } from 'react';

import { FactList } from '../../ui/index.ts';

const BENEFITS = [
  { icon: InfinityIcon, text: 'Unlimited medication searches' },
  { icon: CloudArrowDownIcon, text: 'Medications and menus, offline' },
  { icon: ChartLineUpIcon, text: '365 days of history and trends' },
  { icon: FilePdfIcon, text: 'Reports for your clinician' },
];

export function PremiumBenefits(): ReactElement {
  return <FactList facts={BENEFITS} />;
}
