import { ApiError } from '../ApiError.js';

const MAX_MESSAGE_LENGTH = 1000;

/** Converts the errors of express.json and express-openapi-validator, which carry a `status`. */
function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  const { status, message } = error;
  if (status === 404) return new ApiError('notFound', 'No route matches the request path');
  if (status === 413) {
    return new ApiError('bodyTooLarge', `The request body exceeds ${error.limit} bytes`);
  }
  if (status >= 400 && status < 500) {
    return new ApiError('invalidRequest', message.slice(0, MAX_MESSAGE_LENGTH), { status });
  }
  return new ApiError('internalError', 'The server failed to process the request', {
    cause: error,
  });
}

export function rejectUnknownRoute() {
  throw new ApiError('notFound', 'No route matches the request path');
}

export function createErrorHandler(logger) {
  return function handleError(error, _request, response, _next) {
    const { status, code, message, cause } = convertToApiError(error);
    // Only a 5xx error has a cause. The message of a 4xx error can quote the request body.
    if (cause) logger.error({ err: cause }, message);
    // Read by the request logger and the limiter of code guesses.
    response.locals.errorCode = code;
    response.status(status).json({ code, message });
  };
}
