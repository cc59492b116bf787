import { getLocales } from 'expo-localization';
import { type ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Speech, SpeechFailure } from '../services/speech.ts';

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
};

export function createSpeech(): Speech {
  return {
    async requestAccess() {
      if (!(await isOnDeviceRecognitionSupported())) return 'unsupported';
      const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    startRecognition({ onTranscript, onEnd }) {
      let failure: SpeechFailure | undefined;
      const subscriptions = [
        ExpoSpeechRecognitionModule.addListener('result', ({ results: [result] }) => {
          if (result?.transcript) onTranscript(result.transcript);
        }),
        ExpoSpeechRecognitionModule.addListener('nomatch', () => {
          failure = 'no-speech';
        }),
        ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
          failure = FAILURES[error] ?? 'failed';
        }),
        // The library emits `end` last, also after an error.
        ExpoSpeechRecognitionModule.addListener('end', () => {
          removeListeners();
          onEnd(failure);
        }),
      ];
      function removeListeners(): void {
        for (const subscription of subscriptions) subscription.remove();
      }

      ExpoSpeechRecognitionModule.start({
        lang: getLocales()[0].languageTag,
        requiresOnDeviceRecognition: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
        iosTaskHint: 'dictation',
      });
      return {
        stop: () => ExpoSpeechRecognitionModule.stop(),
        abort() {
          removeListeners();
          ExpoSpeechRecognitionModule.abort();
        },
      };
    },
  };
}

/**
 * Without on-device support, both platforms ignore `requiresOnDeviceRecognition` and use a server.
 * iOS reports support for the phone's own locale only, so that locale is the one used.
 * Android before 13 lists no installed locale.
 */
async function isOnDeviceRecognitionSupported(): Promise<boolean> {
  const { languageCode, languageTag } = getLocales()[0];
  if (languageCode !== 'en' || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return false;
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return installedLocales.includes(languageTag);
}
