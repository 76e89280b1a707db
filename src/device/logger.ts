export interface Logger {
  /** `message` must not contain coordinates, codes or tokens. */
  logError(message: string, error: unknown): void;
}
