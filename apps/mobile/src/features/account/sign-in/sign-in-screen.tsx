import { DEFAULT_DISPLAY_NAME } from '@alpha-gal/api';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useAppSelector } from '../../../store/index.ts';
import { navigateBack } from '../../../ui/index.ts';
import { currentAccount } from '../records.ts';
import { DisplayNameForm } from '../settings/display-name-form.tsx';
import { useSignedInUser } from '../hooks.ts';
import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';

/** A link can set `nextPath`, so only the app's own routes are followed. */
const APP_PATH_PATTERN = /^\/\w/;

export function SignInScreen(): ReactElement | null {
  const { nextPath } = useLocalSearchParams<{ nextPath?: string }>();
  const user = useSignedInUser();
  const accountEmail = useAppSelector(currentAccount.select)?.user.email;
  const [email, setEmail] = useState(accountEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isNameAnswered, setIsNameAnswered] = useState(false);
  const isFinished = user !== null && (user.displayName !== DEFAULT_DISPLAY_NAME || isNameAnswered);

  useEffect(() => {
    if (!isFinished) return;
    if (nextPath && APP_PATH_PATTERN.test(nextPath)) router.replace(nextPath);
    else navigateBack();
  }, [isFinished, nextPath]);

  if (isFinished) return null;
  if (user) return <DisplayNameForm user={user} onAnswered={() => setIsNameAnswered(true)} />;
  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isExpired={accountEmail !== undefined}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
