import type { LockScreenTimer } from '../../services/FocusServices';
import type {
  LiveActivityContentState,
  Spec,
} from '../specs/NativeLiveActivity';

export function createLiveActivityTimer(nativeModule: Spec): LockScreenTimer {
  return {
    async showContent({ taskTitle, ...contentState }) {
      const json = JSON.stringify(
        contentState satisfies LiveActivityContentState,
      );
      const activity = await nativeModule.getCurrentActivity();
      // The title is a static attribute, so only a new activity can change it.
      const needsNewActivity =
        contentState.state !== 'finished' && activity?.taskTitle !== taskTitle;
      const hasStarted =
        needsNewActivity && (await nativeModule.startActivity(taskTitle, json));
      // In the background, iOS refuses to start an activity but allows an update.
      if (!hasStarted) {
        await nativeModule.updateActivity(json);
      }
    },

    hideContent: () => nativeModule.endActivity(),

    getPushToken: async () =>
      (await nativeModule.getCurrentActivity())?.pushToken ?? null,

    subscribeToPushToken(listener) {
      const subscription = nativeModule.onPushToken(listener);
      return () => subscription.remove();
    },
  };
}
