/** The body of every unsuccessful response. docs/api.md lists the codes. */
export interface ErrorResponse {
  error: {
    /** Stable, for programs. */
    code: string;
    /** For programmers; the app shows its own text. */
    message: string;
  };
}
