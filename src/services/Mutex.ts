/** Runs asynchronous operations one at a time, in call order. It is not reentrant. */
export class Mutex {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  /** Resolves when the operations requested so far have settled. */
  waitUntilIdle(): Promise<void> {
    return this.runExclusive(async () => {});
  }
}
