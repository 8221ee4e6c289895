function getLogLevel(request, response) {
  if (response.statusCode >= 500) return 'error';
  // Phones pull every few seconds and load balancers poll /health.
  return request.method === 'GET' && response.statusCode < 400 ? 'debug' : 'info';
}

/** Logs the route pattern and never the URL, headers or body, which hold tokens and user text. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        errorCode: response.locals.errorCode,
      };
      const message = response.writableEnded ? 'Request completed' : 'Request aborted';
      logger[getLogLevel(request, response)](entry, message);
    });
    next();
  };
}
