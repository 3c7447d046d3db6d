import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { getDeviceLanguageTag } from '../../i18n/getDeviceLanguageTag';
import type {
  SpeechEndReason,
  SpeechSession,
} from '../../services/CaptureServices';

export type DictationStatus = 'starting' | 'listening' | SpeechEndReason;

export type Dictation = {
  status: DictationStatus;
  /** The text of every session so far. */
  transcript: string;
  stopListening: () => void;
  /** Starts another session, whose text is appended. */
  resumeListening: () => void;
};

/** Listens from the first render. The microphone closes as soon as `isActive` is false. */
export function useDictation(isActive: boolean): Dictation {
  const { speechRecognizer, deviceLocale } = useServices();
  const sessionRef = useRef<SpeechSession>(null);
  const [sessionIndex, setSessionIndex] = useState(0);
  const [sessionTexts, setSessionTexts] = useState<Record<number, string>>({});
  const [status, setStatus] = useState<DictationStatus>('starting');
  const transcript = Object.values(sessionTexts).join(' ').trim();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const session = speechRecognizer.startListening(
      getDeviceLanguageTag(deviceLocale),
      {
        onStart: () => setStatus('listening'),
        onTranscript: text =>
          setSessionTexts(texts => ({ ...texts, [sessionIndex]: text })),
        onEnd: setStatus,
      },
    );
    sessionRef.current = session;
    return () => session.cancel();
  }, [isActive, sessionIndex, speechRecognizer, deviceLocale]);

  return {
    status: status === 'finished' && transcript === '' ? 'noSpeech' : status,
    transcript,
    stopListening: () => sessionRef.current?.stop(),
    resumeListening() {
      setStatus('starting');
      setSessionIndex(index => index + 1);
    },
  };
}
