/** A failed API request. The app shows localised text for `errorCode`, never `message`. */
export class ApiError extends Error {
  /** The server's error code, `noConnection` if it was unreachable, or `unknown`. */
  readonly errorCode: string;
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;

  constructor(errorCode: string, status: number | null, message = errorCode) {
    super(message);
    this.name = 'ApiError';
    this.errorCode = errorCode;
    this.status = status;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.errorCode : 'unknown';
}
