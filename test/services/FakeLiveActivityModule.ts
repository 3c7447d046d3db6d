import type {
  CurrentLiveActivity,
  LiveActivityContentState,
  Spec,
} from '../../src/native/specs/NativeLiveActivity';
import { Emitter } from '../../src/services/Emitter';

type Activity = CurrentLiveActivity & LiveActivityContentState;

/** ActivityKit as the native module presents it. `activity` outlives an app runtime. */
export class FakeLiveActivityModule implements Spec {
  activity: Activity | null = null;
  private readonly pushTokens = new Emitter<string>();

  constructor(private readonly isForeground: () => boolean) {}

  readonly onPushToken = (listener: (pushToken: string) => void) => ({
    remove: this.pushTokens.subscribe(listener),
  });

  async getCurrentActivity(): Promise<CurrentLiveActivity | null> {
    return this.activity;
  }

  async startActivity(
    taskTitle: string | null,
    json: string,
  ): Promise<boolean> {
    if (this.isForeground()) {
      this.activity = { taskTitle, pushToken: null, ...JSON.parse(json) };
    }
    return this.isForeground();
  }

  async updateActivity(json: string): Promise<void> {
    this.activity &&= { ...this.activity, ...JSON.parse(json) };
  }

  async endActivity(): Promise<void> {
    this.activity = null;
  }

  issuePushToken(pushToken: string): void {
    this.activity &&= { ...this.activity, pushToken };
    this.pushTokens.emit(pushToken);
  }
}
