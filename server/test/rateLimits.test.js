import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { assertApiError, createCode, createDevice, createOwner } from './support/devices.js';
import { setUpServer, startInstance, waitUntil } from './support/fixture.js';

const UNKNOWN_CODE = '2222-2222';
const ONE_GUESS = { CODE_GUESSES_PER_HOUR: '1' };

describe('rate limits', () => {
  const server = setUpServer({ environment: ONE_GUESS });

  // The limiter subtracts an attempt after the response has been sent.
  const waitForIdlePool = () => waitUntil(() => server.pool.idleCount === server.pool.totalCount);

  beforeEach(async () => {
    await waitForIdlePool();
    await server.pool.query('TRUNCATE rate_limits');
  });

  const guessCode = (instance) => createDevice(instance).accept(UNKNOWN_CODE);

  it('rejects even a valid code after too many unknown codes', async () => {
    const code = await createCode(await createOwner(server));
    await guessCode(server).expect(404);
    const response = await assertApiError(createDevice(server).accept(code), 429, 'rateLimited');
    assert.equal(Math.round(response.headers['retry-after'] / 60), 60);
  });

  it('counts guesses across instances', async (testContext) => {
    const instance = await startInstance(testContext, server, { environment: ONE_GUESS });
    await guessCode(server).expect(404);
    await guessCode(instance).expect(429);
  });

  it('counts concurrent guesses', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => guessCode(server)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [404, 429, 429, 429]);
  });

  it('does not count a valid code', async () => {
    await createDevice(server)
      .accept(await createCode(await createOwner(server)))
      .expect(200);
    await waitForIdlePool();
    await guessCode(server).expect(404);
  });

  it('allows guesses again after the window', async () => {
    await guessCode(server).expect(404);
    await server.pool.query('UPDATE rate_limits SET resets_at = now()');
    await guessCode(server).expect(404);
  });

  it('counts each forwarded address behind a trusted proxy', async (testContext) => {
    const environment = { ...ONE_GUESS, TRUSTED_PROXY_COUNT: '1' };
    const instance = await startInstance(testContext, server, { environment });
    await guessCode(instance).set('X-Forwarded-For', '192.0.2.1').expect(404);
    await guessCode(instance).set('X-Forwarded-For', '192.0.2.2').expect(404);
    await guessCode(instance).set('X-Forwarded-For', '192.0.2.3, 192.0.2.1').expect(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await guessCode(server).expect(404);
    await guessCode(server).set('X-Forwarded-For', '192.0.2.1').expect(429);
  });

  it('limits the creation of shares and invitations', async (testContext) => {
    const environment = { CREATIONS_PER_HOUR: '2' };
    const owner = await createOwner(await startInstance(testContext, server, { environment }));
    await owner.invite().expect(201);
    await assertApiError(owner.invite(), 429, 'rateLimited');
  });

  it('limits all requests', async (testContext) => {
    const environment = { REQUESTS_PER_MINUTE: '2' };
    const owner = await createOwner(await startInstance(testContext, server, { environment }));
    await owner.pull().expect(200);
    await assertApiError(owner.pull(), 429, 'rateLimited');
  });
});
