import { router } from 'expo-router';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../store/index.ts';
import {
  Button,
  Card,
  type Fact,
  FactList,
  Notice,
  PageTitle,
  Screen,
  StackHeader,
  TextField,
  useShowToast,
} from '../../../ui/index.ts';
import { useAccountContext } from '../account-provider.tsx';
import { currentAccount } from '../records.ts';
import { deleteAccount } from '../session/session.ts';
import { openSignIn } from '../sign-in/open-sign-in.ts';
import { useAccountRequest } from '../use-account-request.ts';
import { KEPT_DATA_MESSAGE } from './kept-data.ts';

const CONFIRMATION_WORD = 'DELETE';

const FACTS: Fact[] = [
  { icon: TrashIcon, text: 'Your profile, log, posts, reviews, photos and videos are deleted for good.' },
  { icon: ShieldCheckIcon, text: KEPT_DATA_MESSAGE },
  {
    icon: CreditCardIcon,
    text: 'This doesn’t cancel a subscription. Cancel it in the App Store or Google Play.',
  },
];

export function DeleteAccountScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const account = useAppSelector(currentAccount.select);
  const { ownedCollections } = useAccountContext();
  const { isBusy, error, sendRequest } = useAccountRequest();
  const [text, setText] = useState('');

  // After a lost reply it can be the sync that learns of the deletion.
  useEffect(() => {
    if (!account) router.dismissTo('/');
  }, [account]);
  if (!account) return null;

  async function confirmDeletion(): Promise<void> {
    if (await sendRequest(() => dispatch(deleteAccount(ownedCollections))))
      showToast({ message: 'Your account has been deleted.' });
  }

  const footer = account.isExpired ? (
    <Button label="Sign in again to delete" onPress={() => openSignIn()} />
  ) : (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Delete my account"
        isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={isBusy}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen header={<StackHeader />} footer={footer}>
      {error && (
        <Notice
          title="Nothing was removed from this phone"
          message={`The deletion wasn’t confirmed. ${error}`}
        />
      )}
      <PageTitle
        title="Delete your account?"
        description={`This deletes ${account.user.email}, and can’t be undone.`}
      />
      <Card>
        <FactList facts={FACTS} />
      </Card>
    </Screen>
  );
}
