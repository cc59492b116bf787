import { splitTranscript } from './split-transcript.ts';
import transcriptCases from './transcript-cases.json' with { type: 'json' };

test.each(transcriptCases)('$title', ({ transcript, items }) => {
  expect(splitTranscript(transcript)).toEqual(items);
});
