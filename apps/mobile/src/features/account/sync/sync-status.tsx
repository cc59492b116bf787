import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactElement } from 'react';

import { type Collection, type StoredRecord, useAppSelector, useWrite } from '../../../store/index.ts';
import { Row, Text, TextLink, useColors } from '../../../ui/index.ts';
import { useHasAccount } from '../hooks.ts';

const STATUSES = {
  local: { icon: CloudArrowUpIcon, label: 'Saved on this phone' },
  synced: { icon: CloudCheckIcon, label: 'Synced' },
  failed: { icon: CloudWarningIcon, label: 'Couldn’t sync' },
};

type SyncStatusProps<Value extends StoredRecord> = { collection: Collection<Value>; id: string };

/** Says whether a record has reached the account. It renders nothing for a guest, whose records never leave. */
export function SyncStatus<Value extends StoredRecord>({
  collection,
  id,
}: SyncStatusProps<Value>): ReactElement | null {
  const colors = useColors();
  const write = useWrite();
  const hasAccount = useHasAccount();
  const record = useAppSelector((state) => collection.selectById(state, id));
  if (!hasAccount || !record) return null;

  const { icon: StatusIcon, label } = STATUSES[record.syncState ?? 'local'];
  return (
    <Row isWrapping>
      <Row gap="xs">
        <StatusIcon size={16} color={colors.secondaryText} />
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </Row>
      {record.syncState === 'failed' && (
        <TextLink
          label="Retry"
          size="detail"
          onPress={() => write(collection.replace([{ ...record, syncState: undefined }]))}
        />
      )}
    </Row>
  );
}
