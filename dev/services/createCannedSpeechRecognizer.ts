import type {
  SpeechEndReason,
  SpeechRecognizer,
} from '../../src/services/CaptureServices';

declare global {
  /** Set this in the browser console to end each session with that reason. */
  var cannedSpeechEndReason: SpeechEndReason | undefined;
}

const TRANSCRIPTS = [
  'Pick up the parcel before the post office closes',
  'Call the garage tomorrow at 9 AM',
  'Ask Priya which paint she used in the hallway',
];
const SILENT_END_REASONS = ['denied', 'unavailable', 'noSpeech'];
const WORD_INTERVAL_MS = 260;

/** Dictates the next canned transcript one word at a time, without a microphone. */
export function createCannedSpeechRecognizer(): SpeechRecognizer {
  let sessionCount = 0;

  return {
    openSettings: null,
    startListening(_languageTag, listener) {
      const endReason = globalThis.cannedSpeechEndReason;
      const isSilent = SILENT_END_REASONS.includes(endReason ?? '');
      const transcript = TRANSCRIPTS[sessionCount++ % TRANSCRIPTS.length] ?? '';
      const words = isSilent ? [] : transcript.split(' ');
      let wordCount = 0;

      const timer = setInterval(() => {
        if (wordCount < words.length) {
          wordCount += 1;
          listener.onTranscript(words.slice(0, wordCount).join(' '));
        } else if (endReason) {
          endSession(endReason);
        }
      }, WORD_INTERVAL_MS);

      function endSession(reason: SpeechEndReason) {
        clearInterval(timer);
        listener.onEnd(reason);
      }

      listener.onStart();
      return {
        stop: () => endSession('finished'),
        cancel: () => clearInterval(timer),
      };
    },
  };
}
