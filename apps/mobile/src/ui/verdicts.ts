import type { Bucket } from '@alpha-gal/domain';
import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

import type { ColorName } from './colors.ts';

export type VerdictSubject = 'food' | 'medication';

type VerdictAppearance = {
  labels: Record<VerdictSubject, string>;
  icon: Icon;
  color: ColorName;
  tint: ColorName;
};

export const VERDICTS: Record<Bucket, VerdictAppearance> = {
  safe: {
    labels: { food: 'Safe', medication: 'No known trigger' },
    icon: CheckCircleIcon,
    color: 'safeText',
    tint: 'safeTint',
  },
  caution: {
    labels: { food: 'Caution', medication: 'Review' },
    icon: WarningIcon,
    color: 'cautionText',
    tint: 'cautionTint',
  },
  avoid: {
    labels: { food: 'Avoid', medication: 'Flagged' },
    icon: XCircleIcon,
    color: 'avoidText',
    tint: 'avoidTint',
  },
  unknown: {
    labels: { food: 'Unknown', medication: 'Unknown' },
    icon: QuestionIcon,
    color: 'unknownText',
    tint: 'unknownTint',
  },
};
