import pinoHttp from 'pino-http';
import { serializeError } from '../logger.js';

function getLogLevel(request, response) {
  if (response.statusCode >= 500) return 'error';
  // Phones pull every few seconds and load balancers poll /health.
  return request.method === 'GET' && response.statusCode < 400 ? 'debug' : 'info';
}

function describeRoute(request, response, entry) {
  return { ...entry, route: request.route?.path, errorCode: response.locals.errorCode };
}

/** Logs the route pattern and never the URL, headers or body, which hold tokens and user text. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    customLogLevel: getLogLevel,
    customSuccessObject: describeRoute,
    customErrorObject: (request, response, _error, entry) =>
      describeRoute(request, response, entry),
    wrapSerializers: false,
    serializers: {
      req: ({ method }) => ({ method }),
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError,
    },
  });
}
