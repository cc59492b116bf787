import { router } from 'expo-router';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../services/index.ts';
import { useAppSelector } from '../../store/index.ts';
import { formatDay, IconTile, ListRow } from '../../ui/index.ts';
import { premiumUntil } from './entitlement.ts';

export function usePremiumStatusText(): string {
  const currentDate = useCurrentDate();
  const expiry = useAppSelector(premiumUntil.select);
  if (expiry === undefined) return 'You’re on the free plan';
  const expiryDate = new Date(expiry);
  return `${expiryDate > currentDate ? 'Paid until' : 'Ended on'} ${formatDay(expiryDate, currentDate)}`;
}

export function PremiumRow(): ReactElement {
  const statusText = usePremiumStatusText();
  return (
    <ListRow
      leading={<IconTile icon={SparkleIcon} />}
      title="Subscription"
      subtitle={statusText}
      onPress={() => router.push('/premium')}
    />
  );
}
