/** Lets concurrent callers with the same key share one run of an operation. */
export class SingleFlight<Result> {
  private readonly pendingResults = new Map<string, Promise<Result>>();

  runOperation(key: string, operation: () => Promise<Result>): Promise<Result> {
    const result =
      this.pendingResults.get(key) ??
      operation().finally(() => this.pendingResults.delete(key));
    this.pendingResults.set(key, result);
    return result;
  }
}
