/** @typedef {import('./schema').components['schemas']['ErrorCode'] | 'offline' | 'timeout'} ApiErrorCode */

export class ApiError extends Error {
  /**
   * @param {{code: ApiErrorCode, message: string, field?: string, retryAfterS?: number, status?: number}} details
   *   status is absent when no response arrived.
   */
  constructor({ code, message, field, retryAfterS, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.retryAfterS = retryAfterS;
    this.status = status;
  }
}
