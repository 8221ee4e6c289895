import { MAX_PUSH_CHANGE_COUNT } from '../../src/services/sharing/sharingService';
import {
  createEventChange,
  createNextVersion,
  createSupplyChange,
  createTombstone,
} from './changeFactories';
import { createShare, pullAllPages } from './sharingHelpers';

const LESSER_REVISION_ID = '11111111-1111-4111-8111-111111111111';
const GREATER_REVISION_ID = 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa';

const sortById = (changes) => [...changes].sort((a, b) => a.id.localeCompare(b.id));

async function expectChanges(device, expectedChanges, since) {
  const { changes } = await pullAllPages(device, since);
  expect(sortById(changes)).toEqual(sortById(expectedChanges));
}

export function describeRecordContract(createFamily) {
  describe('records', () => {
    let family, owner, member, event;

    beforeEach(async () => {
      family = await createFamily();
      ({ owner, member } = await createShare(family));
      event = createEventChange();
    });

    it('returns a cursor and no changes for an empty share', async () => {
      expect(await pullAllPages(member)).toEqual({ changes: [], cursor: expect.any(String) });
    });

    it('delivers an event and its supply unchanged', async () => {
      const changes = [event, createSupplyChange(event.id)];
      expect(await owner.push(changes)).toEqual({ refused: [] });
      await expectChanges(member, changes);
    });

    it('preserves quotes, line breaks and emoji in text', async () => {
      const change = createNextVersion(event, { note: `'); -- "雨天"\n<b>\\ 👨‍👩‍👧`, time: '09:30' });
      await member.push([change]);
      await expectChanges(owner, [change]);
    });

    it("includes the caller's own changes", async () => {
      await owner.push([event]);
      await expectChanges(owner, [event]);
    });

    it('returns only the changes after the cursor', async () => {
      await owner.push([event]);
      const { cursor } = await pullAllPages(member);
      const laterEvent = createEventChange();
      await owner.push([laterEvent]);
      await expectChanges(member, [laterEvent], cursor);
    });

    it('replaces a record with a later version from another device', async () => {
      const laterVersion = createNextVersion(event, { title: '運動会' });
      await owner.push([event]);
      await member.push([laterVersion]);
      await expectChanges(owner, [laterVersion]);
    });

    it('ignores an earlier version without refusing it', async () => {
      const laterVersion = createNextVersion(event, { title: '運動会' });
      await owner.push([laterVersion]);
      expect(await member.push([event])).toEqual({ refused: [] });
      await expectChanges(member, [laterVersion]);
    });

    it.each([
      ['first', [GREATER_REVISION_ID, LESSER_REVISION_ID]],
      ['last', [LESSER_REVISION_ID, GREATER_REVISION_ID]],
    ])('breaks a tie for the greater revisionId when it arrives %s', async (_, revisionIds) => {
      await owner.push([{ ...event, revisionId: revisionIds[0] }]);
      await member.push([{ ...event, revisionId: revisionIds[1] }]);
      await expectChanges(owner, [{ ...event, revisionId: GREATER_REVISION_ID }]);
    });

    it('stores a repeated push once', async () => {
      await owner.push([event]);
      expect(await owner.push([event])).toEqual({ refused: [] });
      await expectChanges(member, [event]);
    });

    it('keeps concurrent edits of different supplies', async () => {
      const supplies = [createSupplyChange(event.id), createSupplyChange(event.id)];
      await owner.push([event, ...supplies]);
      const checkedSupplies = supplies.map((supply) =>
        createNextVersion(supply, { checked: true, checkedAt: supply.updatedAt }),
      );
      await Promise.all([owner.push([checkedSupplies[0]]), member.push([checkedSupplies[1]])]);
      await expectChanges(owner, [event, ...checkedSupplies]);
    });

    it('keeps a tombstone when an earlier version arrives', async () => {
      const tombstone = createTombstone(event);
      await owner.push([event]);
      await owner.push([tombstone]);
      await member.push([event]);
      await expectChanges(member, [tombstone]);
    });

    it('delivers several full batches exactly once', async () => {
      const batches = Array.from({ length: 3 }, () =>
        Array.from({ length: MAX_PUSH_CHANGE_COUNT }, () => createEventChange()),
      );
      for (const batch of batches) await owner.push(batch);
      await expectChanges(member, batches.flat());
    });

    it('isolates two shares that use the same record id', async () => {
      const otherShare = await createShare(family);
      await owner.push([event]);
      await otherShare.owner.push([createNextVersion(event, { title: 'Other family' })]);
      await expectChanges(member, [event]);
    });
  });
}
