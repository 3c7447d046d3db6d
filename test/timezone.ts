import { runInThisContext } from 'node:vm';
import { TEST_TIMEZONE } from './factories';

/** Changes the timezone of `Date`. Jest gives tests a copy of `process.env`, which has no such effect. */
export function setTimezone(timezone: string): void {
  const realProcess: NodeJS.Process = runInThisContext('process');
  realProcess.env.TZ = timezone;
}

export function restoreTimezone(): void {
  setTimezone(TEST_TIMEZONE);
}
