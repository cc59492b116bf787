import { router } from 'expo-router';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { IconTile, ListCard, ListRow } from '../../../ui/index.ts';
import { SignOutSheet } from './sign-out-sheet.tsx';

export function AccountActions(): ReactElement {
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={SignOutIcon} />}
          title="Sign out"
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          leading={<IconTile icon={TrashIcon} />}
          title="Delete account"
          onPress={() => router.push('/account/delete')}
        />
      </ListCard>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
