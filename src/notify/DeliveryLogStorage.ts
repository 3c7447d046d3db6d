import type { CoreServices, ItemStorage } from '../services/CoreServices';
import { createDeliveryLog, type DeliveryLog } from './DeliveryLog';

const STORAGE_KEY = 'deliveryLog';

/** Also keeps the log in memory, so a failed write cannot repeat an alert. */
export class DeliveryLogStorage {
  private log: DeliveryLog | null = null;
  private storedJson: string | null = null;

  constructor(
    private readonly services: CoreServices,
    private readonly storage: ItemStorage,
  ) {}

  async loadLog(deviceId: string): Promise<DeliveryLog> {
    // Another browser tab may have written since the last read.
    const json = await this.storage.getItem(STORAGE_KEY);
    if (json !== null && json !== this.storedJson) {
      this.storedJson = json;
      this.log = JSON.parse(json);
    }
    return this.log?.deviceId === deviceId
      ? this.log
      : createDeliveryLog(deviceId, this.services.clock.now());
  }

  async saveLog(log: DeliveryLog): Promise<void> {
    this.log = log;
    const json = JSON.stringify(log);
    if (json === this.storedJson) {
      return;
    }
    try {
      await this.storage.setItem(STORAGE_KEY, json);
      this.storedJson = json;
    } catch (error) {
      this.services.logError('Writing the delivery log failed', error);
    }
  }
}
