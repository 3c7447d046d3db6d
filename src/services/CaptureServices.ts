import type { QueuedAction } from '../native/specs/NativeActionQueue';
import type { SpeechEndEvent } from '../native/specs/NativeSpeech';
import type { WidgetSnapshot } from '../native/specs/NativeWidget';

export type { QueuedAction, WidgetSnapshot };

export type SpeechEndReason = SpeechEndEvent['reason'] | 'denied';

export interface SpeechListener {
  /** The microphone is open. */
  onStart(): void;
  /** `text` is everything recognised in this session. */
  onTranscript(text: string): void;
  /** Called once, unless the session is cancelled. */
  onEnd(reason: SpeechEndReason): void;
}

export interface SpeechSession {
  /** Stops recording. The final transcript and `onEnd` follow. */
  stop(): void;
  /** Ends the session without another event. */
  cancel(): void;
}

/** Speech recognition that sends no audio off the device. */
export interface SpeechRecognizer {
  /** Requests permission if needed, then listens in the language of the BCP 47 `languageTag`. */
  startListening(languageTag: string, listener: SpeechListener): SpeechSession;
  /** Null in a browser, where a page cannot open the permission settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface Widget {
  setSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Shows the signed-out state. */
  clearSnapshot(): Promise<void>;
}

/** Actions that Siri and Shortcuts took while JavaScript may not have been running. */
export interface ActionQueue {
  /** Oldest first. */
  listActions(): Promise<QueuedAction[]>;
  acknowledgeAction(actionId: string): Promise<void>;
  /** Calls `listener` when an action is queued. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface CaptureServices {
  speechRecognizer: SpeechRecognizer;
  /** Null in a browser. */
  widget: Widget | null;
  /** Null except on iOS. */
  actionQueue: ActionQueue | null;
}
