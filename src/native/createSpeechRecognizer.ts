import { Linking } from 'react-native';
import type {
  SpeechEndReason,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '../services/CaptureServices';
import type { Spec } from './specs/NativeSpeech';

/** Returns why recognition cannot start, or null if it can. */
async function checkPreconditions(
  nativeSpeech: Spec,
  languageTag: string,
): Promise<SpeechEndReason | null> {
  if ((await nativeSpeech.requestPermission()) !== 'granted') {
    return 'denied';
  }
  return (await nativeSpeech.isAvailable(languageTag)) ? null : 'unavailable';
}

function startSession(
  nativeSpeech: Spec,
  languageTag: string,
  listener: SpeechListener,
): SpeechSession {
  let isClosed = false;
  const subscriptions = [
    nativeSpeech.onTranscript(({ text }) => listener.onTranscript(text)),
    nativeSpeech.onEnd(({ reason }) => endSession(reason)),
  ];

  function closeSession() {
    isClosed = true;
    subscriptions.forEach(subscription => subscription.remove());
  }

  function endSession(reason: SpeechEndReason) {
    if (!isClosed) {
      closeSession();
      listener.onEnd(reason);
    }
  }

  checkPreconditions(nativeSpeech, languageTag).then(
    failureReason => {
      if (failureReason) {
        endSession(failureReason);
      } else if (!isClosed) {
        nativeSpeech.startListening(languageTag);
        listener.onStart();
      }
    },
    () => endSession('interrupted'),
  );

  return {
    stop: () => nativeSpeech.stopListening(),
    cancel() {
      if (!isClosed) {
        closeSession();
        nativeSpeech.cancelListening();
      }
    },
  };
}

export function createSpeechRecognizer(nativeSpeech: Spec): SpeechRecognizer {
  return {
    startListening: (languageTag, listener) =>
      startSession(nativeSpeech, languageTag, listener),
    openSettings: () => Linking.openSettings(),
  };
}
