/** Runs asynchronous operations one at a time, in call order. */
export class Mutex {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
