import { compact } from 'es-toolkit';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import type { Recognition } from '../../../services/speech.ts';
import { Column, createThemedStyles, radii, spacing, Text, Touchable, useColors } from '../../../ui/index.ts';

const STATUS_MESSAGES = {
  idle: 'Tap and say what you ate',
  recording: 'Listening…',
  'no-speech': 'We didn’t hear anything. Tap to try again.',
  failed: 'The recording stopped. Tap to try again.',
};

type VoiceRecorderProps = {
  text: string;
  onChangeText: (text: string) => void;
  onUnavailable: (cause: 'denied' | 'unsupported') => void;
};

/** Each recording adds to `text`. */
export function VoiceRecorder({ text, onChangeText, onUnavailable }: VoiceRecorderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { speech } = useServices();
  const [status, setStatus] = useState<keyof typeof STATUS_MESSAGES>('idle');
  const recognitionRef = useRef<Recognition | null>(null);
  useEffect(() => () => recognitionRef.current?.abort(), []);

  function startRecording(): void {
    setStatus('recording');
    recognitionRef.current = speech.startRecognition({
      onTranscript: (transcript) => onChangeText(compact([text.trim(), transcript]).join('\n')),
      onEnd(failure) {
        recognitionRef.current = null;
        if (failure === 'denied' || failure === 'unsupported') onUnavailable(failure);
        else setStatus(failure ?? 'idle');
      },
    });
  }

  const isRecording = status === 'recording';
  const ButtonIcon = isRecording ? StopIcon : MicrophoneIcon;
  return (
    <Column gap="xs" style={styles.container}>
      <Touchable
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        onPress={isRecording ? () => recognitionRef.current?.stop() : startRecording}
        style={[styles.button, isRecording && styles.recording]}
      >
        <ButtonIcon size={36} color={colors.onBrand} weight="fill" />
      </Touchable>
      <Text aria-live="polite" variant="bodyStrong" isCentered>
        {STATUS_MESSAGES[status]}
      </Text>
      <Text variant="detail" color="secondaryText" isCentered>
        Your voice stays on this phone.
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center' },
  button: {
    width: 84,
    height: 84,
    marginVertical: spacing.md,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  recording: { boxShadow: `0 0 0 10px ${colors.brandTint}` },
}));
