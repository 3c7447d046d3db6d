import type { DeviceReport } from '../services/generated';
import { SerialLoop } from '../services/SerialLoop';
import type { NotifierDependencies } from './Notifier';
import type { ReconcileOutcome, ScheduleManager } from './ScheduleManager';

/** Advances the seven-day forecast, and retries a failed run. */
const MAX_RUN_INTERVAL_MS = 60 * 60 * 1000;

/** Decides when to reconcile and when to sync. No method rejects. */
export class ReconcileLoop {
  private readonly loop: SerialLoop<ReconcileOutcome | null>;
  private lastRun: Promise<ReconcileOutcome | null> = Promise.resolve(null);
  private providedReportJson: string | null = null;

  constructor(
    private readonly dependencies: NotifierDependencies,
    private readonly manager: ScheduleManager,
  ) {
    const { clock } = dependencies.services;
    this.loop = new SerialLoop(clock, {
      runOnce: () => this.runOnce(),
      stoppedResult: null,
      getDelayMs: outcome =>
        Math.min(
          (outcome?.nextRunAtMs ?? Infinity) - clock.now(),
          MAX_RUN_INTERVAL_MS,
        ),
    });
  }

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
    this.lastRun = this.loop.requestRun();
    return this.lastRun;
  }

  stop(): void {
    this.loop.stop();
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
}
