import { formatCount, FREE_HISTORY_DAYS, PREMIUM_HISTORY_DAYS } from '@alpha-gal/domain';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { Footnote, Notice, TextLink } from '../../../ui/index.ts';
import { useIsPremium } from '../../premium/index.ts';

type HiddenEntriesNoticeProps = { hiddenCount: number; onUpgrade: () => void };

export function HiddenEntriesNotice({ hiddenCount, onUpgrade }: HiddenEntriesNoticeProps): ReactElement {
  const isPremium = useIsPremium();
  const entries = formatCount(hiddenCount, 'entry', 'entries');
  const dayCount = isPremium ? PREMIUM_HISTORY_DAYS : FREE_HISTORY_DAYS;
  const message = `${entries} older than ${dayCount} days ${hiddenCount === 1 ? 'is' : 'are'} hidden, and still stored.`;
  if (isPremium) return <Footnote message={message} />;
  return (
    <Notice icon={LockSimpleIcon} message={message}>
      <TextLink size="detail" label={`See ${PREMIUM_HISTORY_DAYS} days with Premium`} onPress={onUpgrade} />
    </Notice>
  );
}
