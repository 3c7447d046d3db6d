import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type SpeechPermission = 'granted' | 'denied' | 'undetermined';

export type SpeechTranscriptEvent = {
  /** Everything recognised since `startListening`; never empty. */
  text: string;
  isFinal: boolean;
};

export type SpeechEndEvent = {
  /** `interrupted` covers a call, leaving the app and a recogniser failure. */
  reason: 'finished' | 'noSpeech' | 'interrupted' | 'unavailable';
};

/** On-device speech recognition. `locale` is a BCP 47 tag such as `de-DE`. */
export interface Spec extends TurboModule {
  /** Android cannot tell a denial from no request: it reports `undetermined`. */
  getPermission(): Promise<SpeechPermission>;
  /** Requests the microphone and, on iOS, speech recognition. */
  requestPermission(): Promise<SpeechPermission>;
  /** Android reports a missing language later, as the end reason `unavailable`. */
  isAvailable(locale: string): Promise<boolean>;
  /** Replaces a running session. Each session emits one `onEnd`, on failure too. */
  startListening(locale: string): void;
  /** Stops recording. The final transcript and `onEnd` follow. */
  stopListening(): void;
  /** Ends the session without another event. */
  cancelListening(): void;
  readonly onTranscript: CodegenTypes.EventEmitter<SpeechTranscriptEvent>;
  readonly onEnd: CodegenTypes.EventEmitter<SpeechEndEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SunupSpeech');
