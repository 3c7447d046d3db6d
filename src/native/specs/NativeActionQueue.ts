import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type QueuedAction = {
  /** A lowercase UUID. */
  id: string;
  type: 'addTask';
  text: string;
  /** An ISO 8601 instant. */
  createdAt: string;
};

/** Actions from Siri and Shortcuts, stored until the app has persisted them. */
export interface Spec extends TurboModule {
  /** Oldest first. */
  listActions(): Promise<Array<QueuedAction>>;
  /** Removes the action. Ignores an unknown `actionId`. */
  acknowledgeAction(actionId: string): Promise<void>;
  /** Emits the action id. */
  readonly onActionQueued: CodegenTypes.EventEmitter<string>;
}

/** Null on Android, where every entry point opens the app. */
export default TurboModuleRegistry.get<Spec>('SunupActionQueue');
