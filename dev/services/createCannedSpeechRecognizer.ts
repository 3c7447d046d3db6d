import type { SpeechRecognizer } from '../../src/services/CaptureServices';

const TRANSCRIPTS = [
  'Pick up the parcel before the post office closes',
  'Call the garage tomorrow at 9 AM',
  'Ask Priya which paint she used in the hallway',
];
const WORD_INTERVAL_MS = 260;

/** Dictates the next canned transcript one word at a time, without a microphone. */
export function createCannedSpeechRecognizer(): SpeechRecognizer {
  let sessionCount = 0;

  return {
    openSettings: null,
    startListening(_languageTag, listener) {
      const words =
        TRANSCRIPTS[sessionCount % TRANSCRIPTS.length]?.split(' ') ?? [];
      sessionCount += 1;
      let wordCount = 0;
      const timer = setInterval(() => {
        wordCount += 1;
        listener.onTranscript(words.slice(0, wordCount).join(' '));
        if (wordCount === words.length) {
          clearInterval(timer);
        }
      }, WORD_INTERVAL_MS);
      listener.onStart();

      return {
        stop() {
          clearInterval(timer);
          listener.onEnd('finished');
        },
        cancel: () => clearInterval(timer),
      };
    },
  };
}
