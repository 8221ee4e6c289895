import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createLogger } from '../src/logger.js';
import { createEvent } from './support/changes.js';
import { createCode, createDevice } from './support/devices.js';
import { setUpServer, waitUntil } from './support/fixture.js';

const PRIVATE_TEXT = 'PrivateText';

describe('privacy', () => {
  const logLines = [];
  const server = setUpServer({
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
  });

  async function createFamily() {
    const owner = createDevice(server);
    const member = createDevice(server);
    const { body } = await owner.createShare(PRIVATE_TEXT).expect(200);
    const code = await createCode(owner);
    await member.accept(code, PRIVATE_TEXT).expect(200);
    await member.push([createEvent({ fields: { title: PRIVATE_TEXT } })]).expect(200);
    return { owner, shareId: body.shareId, secrets: [owner.token, member.token, code] };
  }

  async function dumpDatabase() {
    const { rows } = await server.pool.query(
      `SELECT shares::text AS row FROM shares UNION ALL SELECT members::text FROM members
       UNION ALL SELECT invitations::text FROM invitations
       UNION ALL SELECT records::text FROM records`,
    );
    return rows.map(({ row }) => row).join('\n');
  }

  function assertExcludes(text, values) {
    assert.deepEqual(
      values.filter((value) => text.includes(value)),
      [],
    );
  }

  it("deletes a stopped share's records, invitations and names", async () => {
    const { owner, shareId } = await createFamily();
    assert.match(await dumpDatabase(), new RegExp(PRIVATE_TEXT));
    await owner.stop().expect(204);
    assertExcludes(await dumpDatabase(), [PRIVATE_TEXT, shareId]);
  });

  it('stores no token or code in clear', async () => {
    const { secrets } = await createFamily();
    const hexSecrets = secrets.map((secret) => Buffer.from(secret).toString('hex'));
    assertExcludes(await dumpDatabase(), [...secrets, ...hexSecrets]);
  });

  it('logs no token, code or text, even for failed requests', async (testContext) => {
    const { owner, secrets } = await createFamily();
    await owner.request('get', `/join/${secrets.at(-1)}`).expect(404);
    await owner
      .request('post', '/v1/changes')
      .type('json')
      .send(`{"a": ${PRIVATE_TEXT}`)
      .expect(400);
    await owner.push([createEvent({ fields: { [PRIVATE_TEXT]: 1 } })]).expect(400);
    // PostgreSQL quotes the whole row in the error for a violated constraint.
    await server.pool.query(
      'ALTER TABLE records ADD CONSTRAINT reject_all CHECK (false) NOT VALID',
    );
    testContext.after(() => server.pool.query('ALTER TABLE records DROP CONSTRAINT reject_all'));
    await owner.push([createEvent({ fields: { title: PRIVATE_TEXT } })]).expect(500);

    await waitUntil(() => logLines.some((line) => line.includes('reject_all')));
    assertExcludes(logLines.join(''), [PRIVATE_TEXT, ...secrets]);
  });
});
