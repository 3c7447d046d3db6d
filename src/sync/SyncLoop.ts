import type { Clock } from '../services/CoreServices';
import { Mutex } from '../services/Mutex';
import { getRetryDelayMs } from './getRetryDelayMs';

/** Bounds the delay of a change whose WebSocket notification is lost. */
const POLL_INTERVAL_MS = 60_000;

/** Runs sync cycles one at a time: on request, after a failure and periodically. */
export class SyncLoop {
  private readonly mutex = new Mutex();
  private nextCycle: Promise<boolean> | null = null;
  private cancelTimeout: (() => void) | null = null;
  private failureCount = 0;
  private isStopped = false;

  /** `runCycle` resolves with whether it succeeded, and never rejects. */
  constructor(
    private readonly clock: Clock,
    private readonly runCycle: () => Promise<boolean>,
  ) {}

  /** Resolves after a cycle that starts after this call. Calls before that start share the cycle. */
  syncNow(): Promise<boolean> {
    this.nextCycle ??= this.mutex.runExclusive(async () => {
      this.nextCycle = null;
      this.cancelTimeout?.();
      const hasSucceeded = !this.isStopped && (await this.runCycle());
      this.scheduleNextCycle(hasSucceeded);
      return hasSucceeded;
    });
    return this.nextCycle;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimeout?.();
  }

  private scheduleNextCycle(hasSucceeded: boolean): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    this.cancelTimeout = this.clock.setTimeout(
      () => this.syncNow(),
      hasSucceeded ? POLL_INTERVAL_MS : getRetryDelayMs(this.failureCount),
    );
  }
}
