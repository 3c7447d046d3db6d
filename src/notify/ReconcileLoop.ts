import type { DeviceReport } from '../services/generated';
import { Mutex } from '../services/Mutex';
import type { NotifierDependencies } from './Notifier';
import type { ReconcileOutcome, ScheduleManager } from './ScheduleManager';

/** Advances the seven-day projection, and retries a failed run. */
const MAX_RUN_INTERVAL_MS = 60 * 60 * 1000;

/** Decides when to reconcile and when to sync. No method rejects. */
export class ReconcileLoop {
  private readonly mutex = new Mutex();
  private nextRun: Promise<ReconcileOutcome | null> | null = null;
  private lastRun: Promise<ReconcileOutcome | null> = Promise.resolve(null);
  private providedReportJson: string | null = null;
  private cancelTimeout: (() => void) | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: NotifierDependencies,
    private readonly manager: ScheduleManager,
  ) {}

  /** Reconciles, then syncs if the report changed or a decision needs the server's state. */
  async refreshSchedule(): Promise<void> {
    const outcome = await this.reconcile();
    if (outcome?.needsSync || this.hasNewReport(outcome)) {
      await this.syncSchedule();
    }
  }

  /** Syncs, reconciles with the pulled changes, then reports the result. */
  async syncSchedule(): Promise<void> {
    const { services, syncNow } = this.dependencies;
    const startedAtMs = services.clock.now();
    if (await syncNow()) {
      this.manager.lastSyncedAtMs = startedAtMs;
      if (this.hasNewReport(await this.reconcile())) {
        await syncNow();
      }
    }
  }

  /** Waits for the run that an edit requested, so that the report travels with the edit. */
  async getDeviceReport(): Promise<DeviceReport | null> {
    const report = (await this.lastRun)?.report ?? null;
    this.providedReportJson = JSON.stringify(report);
    return report;
  }

  /** Resolves after a run that starts after this call. Calls before that start share the run. */
  reconcile(): Promise<ReconcileOutcome | null> {
    this.nextRun ??= this.mutex.runExclusive(async () => {
      this.nextRun = null;
      const outcome = this.isStopped ? null : await this.runOnce();
      this.scheduleNextRun(outcome?.nextRunAtMs ?? Infinity);
      return outcome;
    });
    this.lastRun = this.nextRun;
    return this.nextRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimeout?.();
  }

  private async runOnce(): Promise<ReconcileOutcome | null> {
    try {
      return await this.manager.reconcile();
    } catch (error) {
      this.dependencies.services.logError(
        'Reconciling notifications failed',
        error,
      );
      return null;
    }
  }

  private hasNewReport(outcome: ReconcileOutcome | null): boolean {
    return (
      outcome !== null &&
      JSON.stringify(outcome.report) !== this.providedReportJson
    );
  }

  private scheduleNextRun(runAtMs: number): void {
    const { clock } = this.dependencies.services;
    this.cancelTimeout?.();
    if (!this.isStopped) {
      const delayMs = Math.min(runAtMs - clock.now(), MAX_RUN_INTERVAL_MS);
      this.cancelTimeout = clock.setTimeout(
        () => this.refreshSchedule(),
        delayMs,
      );
    }
  }
}
