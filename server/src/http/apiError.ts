/** Thrown by a handler to answer with `status` and the error format of contract/errors.ts. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(maxSizeBytes: number) {
    super(
      413,
      'payloadTooLarge',
      `The body must be at most ${maxSizeBytes} bytes`,
    );
  }
}
