import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import {
  Button,
  Column,
  DiscardGuard,
  Notice,
  Screen,
  StackHeader,
  Text,
  TextLink,
} from '../../../ui/index.ts';
import { useRunSignedIn } from '../actions/use-run-signed-in.ts';
import { openCommunityRules } from '../navigation.ts';
import type { FieldErrors } from './field-errors.ts';
import { UploadProgress } from './upload-progress.tsx';
import type { DraftStatus } from './use-draft.ts';
import type { Publisher } from './use-publisher.ts';

const FAILURE_TITLE = 'Not posted. Your draft is still here.';

type ComposerFrameProps = {
  title: string;
  submitLabel: string;
  draftStatus: DraftStatus;
  errors: FieldErrors;
  publisher: Publisher;
  /** Absent when there is nothing to submit. */
  onSubmit?: () => void;
  children: ReactNode;
};

export function ComposerFrame({
  title,
  submitLabel,
  draftStatus: { isRestored, hasUnstoredChanges, discardDraft },
  errors,
  publisher,
  onSubmit,
  children,
}: ComposerFrameProps): ReactElement {
  const runSignedIn = useRunSignedIn();
  const { state, cancelUpload } = publisher;
  const isBusy = state.status !== 'idle' && state.status !== 'failed';

  useEffect(() => {
    if (state.status === 'failed')
      AccessibilityInfo.announceForAccessibility(`${FAILURE_TITLE} ${state.message}`);
  }, [state]);

  const footer = onSubmit && (
    <>
      {state.status === 'failed' && (
        <View accessible role="alert">
          <Notice icon={WarningCircleIcon} title={FAILURE_TITLE} message={state.message} />
        </View>
      )}
      {Object.keys(errors).length > 0 && (
        <Notice icon={WarningCircleIcon} message="Check the marked fields above." />
      )}
      {state.status === 'uploading' ? (
        <UploadProgress progress={state.progress} onCancel={cancelUpload} />
      ) : (
        <Button
          label={state.status === 'failed' ? 'Try again' : submitLabel}
          isBusy={isBusy}
          onPress={() => runSignedIn(onSubmit)}
        />
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={title} isClose />} footer={footer}>
      {/* What is typed during an upload would not be posted. */}
      <Column gap="xl" style={{ flexGrow: 1, pointerEvents: isBusy ? 'none' : 'auto' }}>
        {isRestored && (
          <Notice icon={NotePencilIcon} message="Your draft was kept on this phone.">
            <TextLink size="detail" label="Discard draft" onPress={discardDraft} />
          </Notice>
        )}
        {children}
        <Column gap="sm">
          <Text variant="detail" color="secondaryText">
            Posts are public. By posting, you accept the rules.
          </Text>
          <TextLink size="detail" label="Read the community rules" onPress={openCommunityRules} />
        </Column>
      </Column>
      <DiscardGuard hasChanges={hasUnstoredChanges} isFinished={state.status === 'published'} />
    </Screen>
  );
}
