/** `unsupported` means that the phone cannot recognize English without sending the audio away. */
export type SpeechAccess = 'granted' | 'denied' | 'unsupported';
export type SpeechFailure = 'denied' | 'unsupported' | 'no-speech' | 'failed';

export type RecognitionHandlers = {
  /** Receives the whole transcript of this recording each time it changes. */
  onTranscript(transcript: string): void;
  /** Called once, after `stop` or when the speaker falls silent. */
  onEnd(failure?: SpeechFailure): void;
};

export type Recognition = {
  /** Stops recording and delivers the final transcript. */
  stop(): void;
  /** Stops recording and calls no further handler. */
  abort(): void;
};

/** Speech recognition that runs on the device only. */
export type Speech = {
  /** Asks for the microphone if needed. */
  requestAccess(): Promise<SpeechAccess>;
  /** Requires that `requestAccess` resolved to `granted`. */
  startRecognition(handlers: RecognitionHandlers): Recognition;
};
