import pino from 'pino';

/** Lists the logged properties, because a PostgreSQL error's `detail` and `where` quote rows. */
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
