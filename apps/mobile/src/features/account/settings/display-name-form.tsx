import { DEFAULT_DISPLAY_NAME, displayNameSchema, MAX_DISPLAY_NAME_LENGTH, type User } from '@alpha-gal/api';
import waveEmoji from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import { type ReactElement, useState } from 'react';

import { useAppDispatch } from '../../../store/index.ts';
import { Button, DiscardGuard, Screen, StackHeader, TextField } from '../../../ui/index.ts';
import { FormTitle } from '../form-title.tsx';
import { renameUser } from '../session/session.ts';
import { useAccountRequest } from '../use-account-request.ts';

type DisplayNameFormProps = {
  user: User;
  /** Makes the form the last step of signing in: it can be skipped, and leaving it is up to the caller. */
  onAnswered?: () => void;
};

export function DisplayNameForm({ user, onAnswered }: DisplayNameFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isBusy, error, setError, sendRequest } = useAccountRequest();
  const [initialText] = useState(user.displayName === DEFAULT_DISPLAY_NAME ? '' : user.displayName);
  const [text, setText] = useState(initialText);
  const [isSaved, setIsSaved] = useState(false);

  async function saveName(): Promise<void> {
    const result = displayNameSchema.safeParse(text);
    if (!result.success) return setError(result.error.issues[0]?.message);
    if (!(await sendRequest(() => dispatch(renameUser(user, result.data))))) return;
    setIsSaved(true);
    onAnswered?.();
  }

  return (
    <Screen
      header={<StackHeader isClose={onAnswered !== undefined} />}
      footer={
        <>
          <Button label="Save" isBusy={isBusy} onPress={saveName} />
          {onAnswered && <Button variant="plain" label="Not now" onPress={onAnswered} />}
        </>
      }
    >
      <FormTitle
        emoji={waveEmoji}
        title="What should we call you?"
        description="Anyone can see this name on your posts and reviews. It doesn’t have to be your real one."
      />
      <TextField
        label="Display name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      {!onAnswered && <DiscardGuard hasChanges={text !== initialText} isFinished={isSaved} />}
    </Screen>
  );
}
