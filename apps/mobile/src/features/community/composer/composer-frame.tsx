import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Column,
  createThemedStyles,
  DiscardGuard,
  Notice,
  radii,
  Screen,
  StackHeader,
  Text,
  TextLink,
} from '../../../ui/index.ts';
import { useRunSignedIn } from '../actions/use-run-signed-in.ts';
import { openCommunityRules } from '../navigation.ts';
import type { FieldErrors } from './field-errors.ts';
import type { Publisher } from './use-publisher.ts';

type ComposerFrameProps = {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  errors: FieldErrors;
  publisher: Publisher;
  /** Absent when there is nothing to submit. */
  onSubmit?: () => void;
  children: ReactNode;
};

export function ComposerFrame({
  title,
  submitLabel,
  hasChanges,
  errors,
  publisher,
  onSubmit,
  children,
}: ComposerFrameProps): ReactElement {
  const runSignedIn = useRunSignedIn();
  const { state, cancelUpload } = publisher;
  const isBusy = state.status !== 'idle' && state.status !== 'failed';

  const footer = onSubmit && (
    <>
      {state.status === 'failed' && (
        <View accessible role="alert">
          <Notice
            icon={WarningCircleIcon}
            title="Not posted. Your draft is still here."
            message={state.message}
          />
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
        {children}
        <TextLink
          size="detail"
          label="Posts are public. By posting, you accept the community rules."
          onPress={openCommunityRules}
        />
      </Column>
      <DiscardGuard hasChanges={hasChanges} isFinished={state.status === 'published'} />
    </Screen>
  );
}

function UploadProgress({ progress, onCancel }: { progress: number; onCancel: () => void }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <>
      <Column
        accessible
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        gap="sm"
      >
        <Text variant="detailStrong">
          {percentage < 100 ? `Uploading, ${percentage}%` : 'Removing location data…'}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      </Column>
      <Button label="Cancel upload" variant="plain" onPress={onCancel} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
