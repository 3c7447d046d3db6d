import type { Clock } from '../../src/services/CoreServices';

/** Wednesday, 13 January 2027, 09:00 in the timezone of the test process. */
export const TEST_NOW = new Date(2027, 0, 13, 9);
export const TEST_TODAY = '2027-01-13';

interface Timeout {
  dueMs: number;
  callback: () => void;
}

export class FakeClock implements Clock {
  private nowMs: number;
  private readonly timeouts = new Set<Timeout>();

  constructor(now: Date | number = TEST_NOW) {
    this.nowMs = Number(now);
  }

  readonly now = (): number => this.nowMs;

  readonly setTimeout = (callback: () => void, delayMs: number) => {
    const timeout = { dueMs: this.nowMs + delayMs, callback };
    this.timeouts.add(timeout);
    return () => {
      this.timeouts.delete(timeout);
    };
  };

  /** Moves the time forward and runs each timeout at its due time. */
  advanceBy(durationMs: number): void {
    const endMs = this.nowMs + durationMs;
    let timeout = this.findNextTimeout(endMs);
    while (timeout) {
      this.timeouts.delete(timeout);
      this.nowMs = Math.max(this.nowMs, timeout.dueMs);
      timeout.callback();
      timeout = this.findNextTimeout(endMs);
    }
    this.nowMs = endMs;
  }

  advanceTo(time: Date | number): void {
    this.advanceBy(Number(time) - this.nowMs);
  }

  /** Changes the time without running timeouts, as happens while the app is suspended. */
  setTime(time: Date | number): void {
    this.nowMs = Number(time);
  }

  private findNextTimeout(endMs: number): Timeout | undefined {
    return [...this.timeouts]
      .filter(timeout => timeout.dueMs <= endMs)
      .sort((left, right) => left.dueMs - right.dueMs)[0];
  }
}
