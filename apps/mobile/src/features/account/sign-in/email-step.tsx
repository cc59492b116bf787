import { emailSchema } from '@alpha-gal/api';
import keyEmoji from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { useAppSelector } from '../../../store/index.ts';
import { Button, type Fact, FactList, Footnote, Screen, StackHeader, TextField } from '../../../ui/index.ts';
import { useAccountContext } from '../account-provider.tsx';
import { FormTitle } from '../form-title.tsx';
import { countChanges } from '../sync/changes.ts';
import { useAccountRequest } from '../use-account-request.ts';
import { requestCode } from './requests.ts';

const FACTS: Fact[] = [
  { icon: CloudArrowUpIcon, text: 'Your log, level and tolerances will be uploaded to your account.' },
  { icon: HeartbeatIcon, text: 'Heart readings never leave this phone.' },
  { icon: EyeSlashIcon, text: 'Other members never see your email or your log.' },
];

type EmailStepProps = {
  initialEmail: string;
  /** The phone holds an expired account's log, so only that account can sign in. */
  isExpired: boolean;
  onCodeSent: (email: string) => void;
};

export function EmailStep({ initialEmail, isExpired, onCodeSent }: EmailStepProps): ReactElement {
  const { http } = useServices();
  const { syncedCollections } = useAccountContext();
  const hasKeptRecords = useAppSelector((state) => countChanges(state, syncedCollections, 'synced') > 0);
  const { isBusy, error, setError, sendRequest } = useAccountRequest();
  const [text, setText] = useState(initialEmail);

  async function sendCode(): Promise<void> {
    const email = emailSchema.safeParse(text).data;
    if (!email) setError('Enter an email address, such as name@example.com.');
    else if (await sendRequest(() => requestCode(http, email))) onCodeSent(email);
  }

  return (
    <Screen
      header={<StackHeader isClose />}
      footer={<Button label="Send code" isBusy={isBusy} onPress={sendCode} />}
    >
      <FormTitle
        emoji={keyEmoji}
        title={isExpired ? 'Sign in again' : 'Sign in'}
        description={
          isExpired
            ? 'Your sign-in has expired. Everything is still on this phone, and will sync once you’re back.'
            : 'New or returning, we’ll email you a code. There’s no password.'
        }
      />
      <TextField
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={isExpired}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={sendCode}
      />
      {isExpired ? (
        <Footnote message="To use another account, sign out in Profile first." />
      ) : (
        <FactList facts={FACTS} />
      )}
      {!isExpired && hasKeptRecords && (
        <Footnote message="The level and “I react” ingredients kept from an earlier account still apply on this phone. They are uploaded only when you save them again." />
      )}
    </Screen>
  );
}
