import { DAILY_DETAIL_LIMIT } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Badge } from '../../../ui/index.ts';
import { useIsPremium } from '../../premium/index.ts';
import { useRemainingDetailCount } from './quota.ts';

export function QuotaBadge(): ReactElement | null {
  const remainingCount = useRemainingDetailCount();
  if (useIsPremium()) return null;
  return <Badge label={`${remainingCount} of ${DAILY_DETAIL_LIMIT} left`} />;
}
