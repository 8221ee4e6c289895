import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  createEvent,
  createEvents,
  createNextVersion,
  createTombstone,
} from './support/changes.js';
import { assertApiError, createOwner, pullAllPages } from './support/devices.js';
import { setUpServer } from './support/fixture.js';

const LONGEST_EMOJI = '👩🏻‍❤️‍💋‍👨🏼';
const MAX_CLOCK_SKEW_MS = 1000 * 365 * 24 * 60 * 60 * 1000;

const MALFORMED_OVERRIDES = {
  'an unknown field': { fields: { photo: 'data:image/jpeg;base64,AAAA' } },
  'an unknown property': { recognizedText: '遠足のお知らせ' },
  'a NUL character': { fields: { title: 'a\0b' } },
  'an unpaired surrogate': { fields: { note: '\ud83d' } },
  'an oversized note': { fields: { note: 'a'.repeat(8001) } },
  'an empty title': { fields: { title: '' } },
  'an impossible due date': { fields: { dueDate: '2027-02-31' } },
  'an impossible updatedAt': { updatedAt: '2027-02-31T00:00:00.000Z' },
  'a leap second': { updatedAt: '2027-06-30T23:59:60.000Z' },
  'a six-digit year': { updatedAt: '+275760-09-13T00:00:00.000Z' },
  'a time zone offset': { updatedAt: '2027-05-01T09:00:00.000+09:00' },
  'an uppercase revisionId': { revisionId: 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA' },
  'fields on a tombstone': { deletedAt: '2027-05-01T09:00:00.000Z' },
  'the fields of another type': { type: 'supply' },
};

describe('limits of a push', () => {
  const server = setUpServer({ environment: { MAX_RECORD_COUNT: '3' } });
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server);
  });

  async function assertStored(expectedChanges) {
    assert.deepEqual((await pullAllPages(owner)).changes, expectedChanges);
  }

  for (const [description, overrides] of Object.entries(MALFORMED_OVERRIDES)) {
    it(`rejects a request with ${description}`, async () => {
      const request = owner.push([createEvent(), createEvent(overrides)]);
      const { body } = await assertApiError(request, 400, 'invalidRequest');
      assert.match(body.message, /changes\/1/);
      await assertStored([]);
    });
  }

  it("accepts the app's longest texts made of the longest emoji", async () => {
    const fields = {
      title: LONGEST_EMOJI.repeat(60),
      note: LONGEST_EMOJI.repeat(500),
      childName: LONGEST_EMOJI.repeat(20),
    };
    const event = createEvent({ fields });
    await owner.push([event]).expect(200, { refused: [] });
    await assertStored([event]);
  });

  it('rejects a batch of 201 changes', async () => {
    const { body } = await assertApiError(owner.push(createEvents(201)), 400, 'invalidRequest');
    assert.match(body.message, /more than 200 items/);
  });

  it('rejects a body over 1 MiB', async () => {
    const event = createEvent({ fields: { note: 'a'.repeat(1024 * 1024) } });
    const { body } = await assertApiError(owner.push([event]), 413, 'bodyTooLarge');
    assert.match(body.message, /1048576 bytes/);
  });

  it('rejects a body that is not JSON', async () => {
    const request = owner.request('post', '/v1/changes').type('image/jpeg').send(Buffer.alloc(8));
    await assertApiError(request, 415, 'invalidRequest');
  });

  it('refuses an updatedAt that has no successor and stores the other changes', async () => {
    const [event, lastVersion] = [
      createEvent(),
      createEvent({ updatedAt: '9999-12-31T23:59:59.999Z' }),
    ];
    const refused = [{ type: 'event', id: lastVersion.id, reason: 'invalid' }];
    await owner.push([lastVersion, event]).expect(200, { refused });
    await assertStored([event]);
  });

  it('keeps a record editable at the greatest accepted updatedAt', async () => {
    const event = createEvent({
      updatedAt: new Date(Date.now() + MAX_CLOCK_SKEW_MS).toISOString(),
    });
    const nextVersion = createNextVersion(event, { title: '運動会' });
    await owner.push([event]).expect(200, { refused: [] });
    await owner.push([nextVersion]).expect(200, { refused: [] });
    await assertStored([nextVersion]);
  });

  it('stores new records in batch order up to MAX_RECORD_COUNT', async () => {
    const events = createEvents(4);
    await owner.push(events.slice(0, 1)).expect(200);
    const refused = [{ type: 'event', id: events[3].id, reason: 'recordLimit' }];
    await owner.push(events).expect(200, { refused });
    await assertStored(events.slice(0, 3));
  });

  it('stores updates and tombstones at MAX_RECORD_COUNT', async () => {
    const events = createEvents(3);
    await owner.push(events).expect(200, { refused: [] });
    const newEvent = createEvent();
    const edits = [createNextVersion(events[1], { title: '運動会' }), createTombstone(events[2])];
    const refused = [{ type: 'event', id: newEvent.id, reason: 'recordLimit' }];
    await owner.push([newEvent, ...edits]).expect(200, { refused });
    await assertStored([events[0], ...edits]);
  });
});
