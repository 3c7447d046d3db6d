import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The server sends the same object through APNs. */
export type LiveActivityContentState = {
  phase: 'focus' | 'shortBreak' | 'longBreak';
  state: 'running' | 'paused' | 'finished';
  /** `endEpochSec` minus `durationSec`. */
  startEpochSec: number;
  endEpochSec: number;
  remainingSec: number;
  durationSec: number;
  /** An integer from 1 to 4. */
  blockNumber: number;
};

export type CurrentLiveActivity = {
  taskTitle: string | null;
  pushToken: string | null;
};

/**
 * The focus countdown on the Lock Screen and in the Dynamic Island. A running
 * activity shows its finished state at `endEpochSec` without an update.
 * `contentStateJson` is a serialised `LiveActivityContentState`.
 */
export interface Spec extends TurboModule {
  /** An activity outlives the process that started it. */
  getCurrentActivity(): Promise<CurrentLiveActivity | null>;
  /**
   * Replaces the current activity. Resolves false when the user has disabled
   * Live Activities or the app is in the background.
   */
  startActivity(
    taskTitle: string | null,
    contentStateJson: string,
  ): Promise<boolean>;
  /** Does nothing when there is no activity. */
  updateActivity(contentStateJson: string): Promise<void>;
  endActivity(): Promise<void>;
  /** Emits the current activity's push token in hexadecimal. */
  readonly onPushToken: CodegenTypes.EventEmitter<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('SunupLiveActivity');
