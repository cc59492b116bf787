import type { Speech, SpeechAccess } from '../../apps/mobile/src/services/speech.ts';

export type FakeSpeech = Speech & {
  access: SpeechAccess;
  /** What each recording hears; an empty string is silence. */
  transcript: string;
  isRecording: boolean;
};

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    access: 'granted',
    transcript: 'I had mac and cheese, a side salad and iced tea',
    isRecording: false,
    requestAccess: async () => speech.access,
    startRecognition({ onTranscript, onEnd }) {
      speech.isRecording = true;
      return {
        stop() {
          speech.isRecording = false;
          if (speech.transcript) onTranscript(speech.transcript);
          onEnd(speech.transcript ? undefined : 'no-speech');
        },
        abort() {
          speech.isRecording = false;
        },
      };
    },
  };
  return speech;
}
