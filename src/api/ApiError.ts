export const NETWORK_ERROR_CODE = 'network';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number | null,
    /** The server's error code, or `NETWORK_ERROR_CODE`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasApiStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
