import type {
  ActionQueue,
  QueuedAction,
  SpeechEndReason,
  SpeechListener,
  SpeechRecognizer,
  Widget,
  WidgetSnapshot,
} from '../../src/services/CaptureServices';

class FakeSpeechRecognizer implements SpeechRecognizer {
  languageTag: string | null = null;
  listener: SpeechListener | null = null;
  openSettings = jest.fn(async () => undefined);

  startListening(languageTag: string, listener: SpeechListener) {
    this.languageTag = languageTag;
    this.listener = listener;
    listener.onStart();
    return {
      stop: () => this.emitEnd('finished'),
      cancel: () => {
        this.listener = null;
      },
    };
  }

  emitTranscript(text: string) {
    this.listener?.onTranscript(text);
  }

  emitEnd(reason: SpeechEndReason) {
    this.listener?.onEnd(reason);
    this.listener = null;
  }
}

class FakeWidget implements Widget {
  /** Undefined until the first write, and null once cleared. */
  snapshot: WidgetSnapshot | null | undefined;
  writeCount = 0;

  async setSnapshot(snapshot: WidgetSnapshot) {
    this.snapshot = snapshot;
    this.writeCount += 1;
  }

  async clearSnapshot() {
    this.snapshot = null;
  }
}

class FakeActionQueue implements ActionQueue {
  actions: QueuedAction[] = [];
  private listeners = new Set<() => void>();

  async listActions() {
    return this.actions;
  }

  async acknowledgeAction(actionId: string) {
    this.actions = this.actions.filter(action => action.id !== actionId);
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enqueueAction(action: QueuedAction) {
    this.actions = [...this.actions, action];
    this.listeners.forEach(listener => listener());
  }
}

export function createFakeCaptureServices() {
  return {
    speechRecognizer: new FakeSpeechRecognizer(),
    widget: new FakeWidget(),
    actionQueue: new FakeActionQueue(),
  };
}
