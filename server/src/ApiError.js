const STATUS_BY_CODE = {
  invalidRequest: 400,
  unknownToken: 401,
  forbidden: 403,
  notFound: 404,
  invitationNotFound: 404,
  invitationUsed: 409,
  alreadySharing: 409,
  shareFull: 409,
  invitationExpired: 410,
  shareEnded: 410,
  bodyTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
};

/** A failure whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, { status = STATUS_BY_CODE[code], cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
