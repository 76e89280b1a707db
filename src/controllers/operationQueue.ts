/** Runs asynchronous operations one at a time. A rejection does not affect the next one. */
export class OperationQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();

  enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }
}
