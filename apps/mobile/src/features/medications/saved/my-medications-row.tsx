import { formatCount } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';

import { Badge, IconTile, ListRow } from '../../../ui/index.ts';
import { useMyMedications } from './use-my-medications.ts';

/** A row for a `ListCard`. It leads to My medications, and reports ingredient changes. */
export function MyMedicationsRow(): ReactElement {
  const { saved, typed } = useMyMedications();
  const count = saved.length + typed.length;
  const changedCount = saved.filter(({ hasChanged }) => hasChanged).length;
  return (
    <ListRow
      leading={<IconTile icon={BookmarkSimpleIcon} />}
      title="My medications"
      subtitle={count > 0 ? formatCount(count, 'medication') : 'Save what you take, and check refills'}
      onPress={() => router.push('/medications/saved')}
    >
      {changedCount > 0 && <Badge icon={BellIcon} label={`Ingredients changed in ${changedCount}`} />}
    </ListRow>
  );
}
