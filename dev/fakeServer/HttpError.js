/** Thrown by an endpoint to respond with the API's error envelope. */
export class HttpError extends Error {
  /** @param {{field?: string, retryAfterS?: number}} [details] */
  constructor(status, code, details) {
    super(`HTTP ${status}: ${code}`);
    this.status = status;
    this.envelope = { code, message: this.message, ...details };
  }
}
