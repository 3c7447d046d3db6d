import { setImmediate } from 'node:timers/promises';

/** Resolves when no promise callback is pending. The fakes use no I/O, so their work is then complete. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}
