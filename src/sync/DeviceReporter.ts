import type { CoreServices } from '../services/CoreServices';
import type { DeviceReport } from '../services/generated';

/** Awaited inside a sync cycle, so it must not wait for one. */
export type DeviceReportProvider = () => Promise<DeviceReport | null>;

/** Tracks which device report the server has received. */
export class DeviceReporter {
  private sentReportJson: string | null = null;

  constructor(
    private readonly getReport: DeviceReportProvider,
    private readonly logError: CoreServices['logError'],
  ) {}

  /** Returns null if the server has the current report. A failing provider does not block edits. */
  async getUnsentReport(): Promise<DeviceReport | null> {
    try {
      const report = await this.getReport();
      if (JSON.stringify(report) === this.sentReportJson) {
        return null;
      }
      // If the response is lost, the server may hold either report.
      this.sentReportJson = null;
      return report;
    } catch (error) {
      this.logError('The device report provider failed', error);
      return null;
    }
  }

  markSent(report: DeviceReport): void {
    this.sentReportJson = JSON.stringify(report);
  }
}
