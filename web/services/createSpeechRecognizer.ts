import type {
  SpeechEndReason,
  SpeechListener,
  SpeechRecognizer,
} from '../../src/services/CaptureServices';

interface LanguageOptions {
  langs: string[];
  processLocally: true;
}

// TypeScript's DOM library has the events of SpeechRecognition but not the interface.
interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onstart: (() => void) | null;
  onresult: ((event: SpeechRecognitionEvent) => void) | null;
  onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

export interface RecognitionClass {
  new (): Recognition;
  prototype: object;
  available(options: LanguageOptions): Promise<string>;
  install(options: LanguageOptions): Promise<boolean>;
}

const END_REASONS_BY_ERROR: Record<string, SpeechEndReason> = {
  'not-allowed': 'denied',
  'no-speech': 'noSpeech',
  'audio-capture': 'unavailable',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
};

/** Returns null unless the browser can recognise the language on this device. */
async function createLocalRecognition(
  SpeechRecognition: RecognitionClass | undefined,
  languageTag: string,
): Promise<Recognition | null> {
  // A browser without `processLocally` may send the audio to its vendor.
  if (
    !SpeechRecognition ||
    !('processLocally' in SpeechRecognition.prototype)
  ) {
    return null;
  }
  const options: LanguageOptions = {
    langs: [languageTag],
    processLocally: true,
  };
  const status = await SpeechRecognition.available(options);
  const isInstalled =
    status === 'available' ||
    (status !== 'unavailable' && (await SpeechRecognition.install(options)));
  if (!isInstalled) {
    return null;
  }
  return Object.assign(new SpeechRecognition(), {
    lang: languageTag,
    continuous: true,
    interimResults: true,
    processLocally: true,
  });
}

function forwardEvents(recognition: Recognition, listener: SpeechListener) {
  let endReason: SpeechEndReason = 'finished';
  recognition.onstart = () => listener.onStart();
  recognition.onresult = ({ results }) =>
    listener.onTranscript(
      Array.from(results, result => result[0]?.transcript).join(''),
    );
  recognition.onerror = ({ error }) => {
    endReason = END_REASONS_BY_ERROR[error] ?? 'interrupted';
  };
  recognition.onend = () => listener.onEnd(endReason);
}

export function createSpeechRecognizer(
  SpeechRecognition: RecognitionClass | undefined,
): SpeechRecognizer {
  return {
    openSettings: null,
    startListening(languageTag, listener) {
      let recognition: Recognition | null = null;
      let isCancelled = false;

      createLocalRecognition(SpeechRecognition, languageTag)
        .catch(() => null)
        .then(localRecognition => {
          if (isCancelled) {
            return;
          }
          recognition = localRecognition;
          if (recognition) {
            forwardEvents(recognition, listener);
            recognition.start();
          } else {
            listener.onEnd('unavailable');
          }
        });

      return {
        stop: () => recognition?.stop(),
        cancel() {
          isCancelled = true;
          if (recognition) {
            recognition.onend = null;
            recognition.abort();
          }
        },
      };
    },
  };
}
