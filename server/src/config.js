import { cleanEnv, makeValidator, port, str } from 'envalid';

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

// The message omits the value, which contains a password.
const postgresUrl = makeValidator((value) => {
  if (/^postgres(ql)?:\/\//.test(value) && URL.canParse(value)) return value;
  throw new Error('expected postgres://USER:PASSWORD@HOST:PORT/DATABASE');
});

function defineInteger({ minimum, defaultValue }) {
  const createSpec = makeValidator((value) => {
    if (/^\d{1,9}$/.test(value) && Number(value) >= minimum) return Number(value);
    throw new Error(`expected an integer from ${minimum} to 999999999, received "${value}"`);
  });
  return createSpec({ default: defaultValue });
}

const VARIABLES = {
  NODE_ENV: str({ choices: ['production', 'development', 'test'], default: 'production' }),
  DATABASE_URL: postgresUrl(),
  DATABASE_POOL_SIZE: defineInteger({ minimum: 1, defaultValue: 10 }),
  HOST: str({ default: undefined }),
  PORT: port({ default: 3000 }),
  LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
  TRUSTED_PROXY_COUNT: defineInteger({ minimum: 0, defaultValue: 0 }),
  REQUESTS_PER_MINUTE: defineInteger({ minimum: 1, defaultValue: 1200 }),
  CREATIONS_PER_HOUR: defineInteger({ minimum: 1, defaultValue: 60 }),
  CODE_GUESSES_PER_HOUR: defineInteger({ minimum: 1, defaultValue: 10 }),
  INVITATION_LIFETIME_SECONDS: defineInteger({ minimum: 1, defaultValue: 48 * 60 * 60 }),
  MAX_MEMBER_COUNT: defineInteger({ minimum: 2, defaultValue: 10 }),
  MAX_RECORD_COUNT: defineInteger({ minimum: 1, defaultValue: 50_000 }),
};

/** Returns the validated settings, or prints every invalid variable and exits with status 1. */
export function loadConfig(environment) {
  return { ...cleanEnv(environment, VARIABLES) };
}
