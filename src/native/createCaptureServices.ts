import type { ActionQueue, CaptureServices } from '../services/CaptureServices';
import { createSpeechRecognizer } from './createSpeechRecognizer';
import NativeActionQueue, { type Spec } from './specs/NativeActionQueue';
import NativeSpeech from './specs/NativeSpeech';
import NativeWidget from './specs/NativeWidget';

function createActionQueue(nativeQueue: Spec): ActionQueue {
  return {
    listActions: () => nativeQueue.listActions(),
    acknowledgeAction: actionId => nativeQueue.acknowledgeAction(actionId),
    subscribe(listener) {
      const subscription = nativeQueue.onActionQueued(listener);
      return () => subscription.remove();
    },
  };
}

export function createCaptureServices(): CaptureServices {
  return {
    speechRecognizer: createSpeechRecognizer(NativeSpeech),
    widget: {
      setSnapshot: snapshot =>
        NativeWidget.setSnapshot(JSON.stringify(snapshot)),
      clearSnapshot: () => NativeWidget.clearSnapshot(),
    },
    actionQueue: NativeActionQueue
      ? createActionQueue(NativeActionQueue)
      : null,
  };
}
