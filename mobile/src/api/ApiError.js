const CONNECTION_ERROR_CODES = new Set(['offline', 'timeout', 'unavailable']);

/** A failed request. `status` is null unless the API itself replied. */
export class ApiError extends Error {
  constructor({ code, message, status = null, field, details, retryAfterSeconds = 0 }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Whether the request failed because the server cannot be reached or cannot serve now. */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.has(error?.code);
}
