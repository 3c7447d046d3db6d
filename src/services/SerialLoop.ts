import type { Clock } from './CoreServices';
import { Mutex } from './Mutex';

interface LoopOptions<Result> {
  /** Must not reject. */
  runOnce(): Promise<Result>;
  /** Returns the delay of the next run, unless one is requested sooner. */
  getDelayMs(result: Result): number;
  /** What a request resolves with after `stop`. */
  stoppedResult: Result;
}

/** Runs an operation on request and on a timer, one run at a time. */
export class SerialLoop<Result> {
  private readonly mutex = new Mutex();
  private nextRun: Promise<Result> | null = null;
  private cancelTimeout: (() => void) | null = null;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly options: LoopOptions<Result>,
  ) {}

  /** Resolves after a run that starts after this call. Calls before that start share the run. */
  requestRun(): Promise<Result> {
    this.nextRun ??= this.mutex.runExclusive(async () => {
      const { runOnce, getDelayMs, stoppedResult } = this.options;
      this.nextRun = null;
      this.cancelTimeout?.();
      const result = this.isStopped ? stoppedResult : await runOnce();
      if (!this.isStopped) {
        this.cancelTimeout = this.clock.setTimeout(
          () => this.requestRun(),
          getDelayMs(result),
        );
      }
      return result;
    });
    return this.nextRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimeout?.();
  }
}
