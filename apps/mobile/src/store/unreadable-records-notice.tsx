import { formatCount } from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Notice, TextLink } from '../ui/index.ts';
import { useAppDispatch, useAppSelector } from './hooks.ts';
import { recordsSlice } from './records-slice.ts';

export function UnreadableRecordsNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const labels = useAppSelector(recordsSlice.selectors.selectUnreadableLabels);
  if (labels.length === 0) return null;
  return (
    <Notice
      title={`${formatCount(labels.length, 'saved entry', 'saved entries')} couldn’t be read`}
      message={`Please check ${uniq(labels).join(' and ')}. Everything else is intact, and we kept what we couldn’t read.`}
    >
      <TextLink label="Dismiss" onPress={() => dispatch(recordsSlice.actions.unreadableReportDismissed())} />
    </Notice>
  );
}
