import { DAILY_DETAIL_LIMIT } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Badge } from '../../../ui/index.ts';
import { useRemainingDetailCount } from './quota.ts';

export function QuotaBadge(): ReactElement {
  return <Badge label={`${useRemainingDetailCount()} of ${DAILY_DETAIL_LIMIT} left`} />;
}
