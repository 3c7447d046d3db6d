import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * Sync requests from iOS background pushes and `BGAppRefreshTask`. A request
 * keeps the app running until it is completed, for 25 seconds at most.
 */
export interface Spec extends TurboModule {
  /** Includes the requests that arrived before JavaScript subscribed. */
  getPendingRequestIds(): Promise<Array<string>>;
  /** Ignores a `requestId` that is already completed or has timed out. */
  completeRequest(requestId: string, succeeded: boolean): void;
  /** Emits the request id. */
  readonly onSyncRequested: CodegenTypes.EventEmitter<string>;
}

/**
 * Null on Android, which runs the headless task `SunupBackgroundTask` with the
 * data `{payload: <push payload JSON>}` for each push and periodic refresh.
 */
export default TurboModuleRegistry.get<Spec>('SunupBackgroundSync');
