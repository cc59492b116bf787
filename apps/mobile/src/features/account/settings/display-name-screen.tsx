import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/index.ts';
import { currentAccount } from '../records.ts';
import { DisplayNameForm } from './display-name-form.tsx';

export function DisplayNameScreen(): ReactElement {
  const account = useAppSelector(currentAccount.select);
  return account ? <DisplayNameForm user={account.user} /> : <Redirect href="/profile" />;
}
