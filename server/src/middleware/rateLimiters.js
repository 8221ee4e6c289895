import { HOUR, MINUTE, rateLimit } from 'express-rate-limit';
import { ApiError } from '../ApiError.js';
import { decrementRateLimit, deleteRateLimit, incrementRateLimit } from '../queries/rateLimits.js';

/** Returns an express-rate-limit store whose counts are shared by every instance. */
function createPostgresStore(pool, prefix, windowMs) {
  return {
    prefix,
    increment: (key) => incrementRateLimit(pool, prefix + key, windowMs),
    decrement: (key) => decrementRateLimit(pool, prefix + key),
    resetKey: (key) => deleteRateLimit(pool, prefix + key),
  };
}

function createLimiter(variableName, config, options) {
  const limit = config[variableName];
  return rateLimit({
    limit,
    legacyHeaders: false,
    handler(request, response, next) {
      const retryAfterSeconds = Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000);
      response.setHeader('Retry-After', Math.max(1, retryAfterSeconds));
      next(new ApiError('rateLimited', `This IP address exceeded ${variableName}=${limit}`));
    },
    ...options,
  });
}

/** Returns middleware that limits each client IP address. */
export function createRateLimiters({ config, pool }) {
  return {
    // Counted in memory: it protects this instance, and a pull must not cost a database write.
    requests: createLimiter('REQUESTS_PER_MINUTE', config, { windowMs: MINUTE }),
    creations: createLimiter('CREATIONS_PER_HOUR', config, {
      windowMs: HOUR,
      store: createPostgresStore(pool, 'creation:', HOUR),
    }),
    // An attempt is counted before it runs, so parallel guesses cannot exceed the limit, and is
    // subtracted again unless its code was unknown.
    codeGuesses: createLimiter('CODE_GUESSES_PER_HOUR', config, {
      windowMs: HOUR,
      store: createPostgresStore(pool, 'guess:', HOUR),
      skipSuccessfulRequests: true,
      requestWasSuccessful: (_request, response) =>
        response.locals.errorCode !== 'invitationNotFound',
    }),
  };
}
