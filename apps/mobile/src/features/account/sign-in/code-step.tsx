import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@alpha-gal/api';
import mailboxEmoji from '@lobehub/fluent-emoji-3d/assets/1f4ec.webp';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { useAppDispatch } from '../../../store/index.ts';
import {
  Button,
  Field,
  Footnote,
  IconButton,
  Row,
  Screen,
  Text,
  TextLink,
  useShowToast,
} from '../../../ui/index.ts';
import { useAccountContext } from '../account-provider.tsx';
import { FormTitle } from '../form-title.tsx';
import { startSession } from '../session/session.ts';
import { useAccountRequest } from '../use-account-request.ts';
import { CodeInput } from './code-input.tsx';
import { requestCode, verifyCode } from './requests.ts';
import { useCountdown } from './use-countdown.ts';

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { http, haptics } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { syncedCollections } = useAccountContext();
  const { isBusy, error, setError, sendRequest } = useAccountRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  async function signIn(enteredCode: string): Promise<void> {
    const isSignedIn = await sendRequest(async () =>
      dispatch(startSession(syncedCollections, await verifyCode(http, email, enteredCode))),
    );
    if (isSignedIn) haptics.playSuccess();
  }

  function handleCodeChange(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    setError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) void signIn(newCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await sendRequest(() => requestCode(http, email)))) return;
    setCode('');
    restartCountdown();
    showToast({ message: 'We sent a new code. The earlier one no longer works.' });
  }

  return (
    <Screen
      header={
        <Row>
          <IconButton icon={CaretLeftIcon} label="Back" onPress={onBack} />
        </Row>
      }
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={isBusy}
          onPress={() => signIn(code)}
        />
      }
    >
      <FormTitle emoji={mailboxEmoji} title="Check your email" description={`We sent a code to ${email}.`} />
      <Field label="Code" error={error}>
        <CodeInput label="Code" value={code} onChange={handleCodeChange} />
      </Field>
      {remainingSeconds > 0 ? (
        <Text color="secondaryText">You can send a new code in {remainingSeconds} s.</Text>
      ) : (
        <TextLink label="Send a new code" onPress={resendCode} />
      )}
      <Footnote
        message={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you can’t find it, look in your spam folder.`}
      />
    </Screen>
  );
}
