import type { PushRequest } from '../../src/services/generated';
import { FakePushBackup } from './FakePushBackup';
import type { SimulatedPhone } from './SimulatedPhone';

/** A phone with the faults that the simulation injects. */
export class UnreliableDevice {
  readonly pushBackup;
  losesReports = false;
  losesPushes = false;
  isForceStopped = false;
  /** The phone holds an edit or a report that the server lacks. */
  hasUnsentData = false;
  /** For each due reminder, the minutes in a row for which this device was reachable. */
  reachableMinutesByKey = new Map<string, number>();

  constructor(readonly phone: SimulatedPhone) {
    this.pushBackup = new FakePushBackup(phone);
    const { network } = phone.services;
    network.beforeRequest = ({ method, body }) => {
      if (method !== 'POST') {
        return;
      }
      const isLost =
        this.losesReports && (body as PushRequest).mutations.length === 0;
      this.hasUnsentData = isLost || !network.isConnected();
      if (isLost) {
        throw new Error('The report was lost');
      }
    };
  }

  isReachable(): boolean {
    return (
      this.phone.services.network.isConnected() &&
      !this.isForceStopped &&
      (!this.losesPushes || this.phone.isRunning()) &&
      !this.hasUnsentData
    );
  }

  async launchApp(): Promise<void> {
    this.isForceStopped = false;
    await this.phone.launchApp();
  }

  async reconnect(): Promise<void> {
    this.losesReports = false;
    await this.phone.setConnected(true);
  }
}
