import { randomUUID } from 'node:crypto';
import { CHILD_COLORS } from '../../src/constants/colors';
import { SharingError } from '../../src/services/sharing/SharingError';
import { createStore } from '../../src/state/store';
import { commitChanges } from '../../src/state/thunks/commitChanges';
import { editEvent } from '../../src/state/thunks/eventThunks';
import { setEventShared } from '../../src/state/thunks/sharingThunks';
import { runBackgroundSync } from '../../src/sync/runBackgroundSync';
import { addDays, getToday } from '../../src/utils/dates';
import {
  createEventChange,
  createNextVersion,
  createSupplyChange,
  createTombstone,
} from '../sharing/changeFactories';
import { injectWriteFailure } from '../support/injectWriteFailure';
import { readAllTables } from '../support/readAllTables';
import { TRIP, createFamily, holdResponse, recordPushes, syncInOrder } from './phones';

afterEach(() => jest.restoreAllMocks());

test('two people ticking different supplies both win', async () => {
  const { owner, member } = await createFamily();
  await Promise.all([owner.tick('Hat'), member.tick('Lunch')]);
  await syncInOrder(owner, member, owner);
  for (const phone of [owner, member]) {
    expect(phone.getSupplies().map((supply) => supply.checked)).toEqual([true, true]);
  }
});

test('the latest edit wins, whichever is sent first', async () => {
  const { owner, member } = await createFamily();
  owner.provider.setMode('offline');
  await owner.edit({ note: 'Earlier' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await member.edit({ note: 'Later' });
  await member.sync();
  owner.provider.setMode('ok');
  await syncInOrder(owner, member);
  expect([owner.getEvent().note, member.getEvent().note]).toEqual(['Later', 'Later']);
});

test('an edit made during a pull is not replaced by an older pulled version', async () => {
  const { owner, member } = await createFamily();
  await owner.edit({ note: 'Earlier' });
  await owner.sync();
  const { request, release } = holdResponse(member.provider, 'pull');
  member.sync();
  await request;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await member.edit({ note: 'Later' });
  release();
  await syncInOrder(member, owner);
  expect([owner.getEvent().note, member.getEvent().note]).toEqual(['Later', 'Later']);
});

test('a pulled edit keeps the local-only fields', async () => {
  const { owner, member } = await createFamily();
  const localFields = { googleEventId: 'google-1', source: 'scan', childId: owner.getChild().id };
  await owner.dispatch(
    commitChanges(() => ({ events: [{ ...owner.getEvent(), ...localFields }] })),
  );
  await member.edit({ note: 'Meet at 8' });
  await syncInOrder(member, owner);
  expect(owner.getEvent()).toMatchObject({ ...localFields, note: 'Meet at 8', isReceived: false });
});

test('a received event shows the local child of the same name', async () => {
  const { member } = await createFamily({ member: { children: ['Yui', 'HARUTO'] } });
  expect(member.getChild()).toMatchObject({ name: 'HARUTO', color: CHILD_COLORS[1] });
});

test('an editor that was open during a pull keeps both edits', async () => {
  const { owner, member } = await createFamily();
  const draft = member.getDraft();
  await owner.edit({ time: '08:15' });
  await syncInOrder(owner, member);
  await member.dispatch(editEvent(member.getEvent().id, draft, { ...draft, note: 'Bus' }));
  await syncInOrder(member, owner);
  expect(owner.getEvent()).toMatchObject({ time: '08:15', note: 'Bus' });
});

test('a pulled change is not sent back', async () => {
  const { owner, member } = await createFamily();
  const getPushes = recordPushes(member);
  await owner.edit({ note: 'Meet at 8' });
  await syncInOrder(owner, member, member);
  expect(getPushes()).toEqual([]);
});

test('a supply that arrives before its event appears with it, after a restart too', async () => {
  const { owner, member } = await createFamily();
  const event = createEventChange();
  await owner.provider.push([createSupplyChange(event.id)]);
  await member.sync();
  await member.restart();
  await owner.provider.push([event]);
  await member.sync();
  expect(member.getLabels('遠足')).toEqual(['水筒']);
});

test('a supply that outlives its event is not shown', async () => {
  const { owner, member } = await createFamily();
  const event = createEventChange();
  const supply = createSupplyChange(event.id);
  await owner.provider.push([event, supply]);
  await member.sync();
  await owner.provider.push([createTombstone(event), createNextVersion(supply, { checked: true })]);
  await member.sync();
  expect([member.getStatus(), member.getState().supplies[event.id]]).toEqual(['synced', undefined]);
});

test('unsharing prevails over a member’s concurrent edit, and leaves the private copy alone', async () => {
  const { owner, member } = await createFamily();
  await owner.dispatch(setEventShared(owner.getEvent().id, false));
  await owner.sync();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await member.edit({ note: 'Too late' });
  await syncInOrder(member, owner, owner, member);
  expect(member.getTitles()).toEqual([]);
  expect(owner.getEvent()).toMatchObject({ note: '', shareId: null });
});

describe('validation', () => {
  const withFields = (fields) => createNextVersion(createEventChange(), fields);

  test.each([
    ['an empty title', withFields({ title: ' \n' })],
    ['a title that is no string', withFields({ title: { text: '遠足' } })],
    ['a date that does not exist', withFields({ dueDate: '2027-02-31' })],
    ['no fields', createEventChange({ fields: null })],
    ['an id that is no UUID', createEventChange({ id: '__proto__' })],
    ['an unknown type', createEventChange({ type: 'child' })],
    ['a version without a successor', createEventChange({ updatedAt: '9999-12-31T23:59:59.999Z' })],
  ])('a change with %s is skipped, and the next one applied', async (_, change) => {
    const { owner, member } = await createFamily();
    await owner.provider.push([change, withFields({ title: 'Valid' })]);
    await member.sync();
    expect(member.getTitles()).toEqual(['Valid', TRIP.title]);
  });

  test('text is cut to the app’s limits and unknown fields are dropped', async () => {
    const { owner, member } = await createFamily();
    await owner.provider.push([withFields({ title: '🎒'.repeat(61), newsletterId: randomUUID() })]);
    await member.sync();
    expect(member.getEvent('🎒'.repeat(60))).toMatchObject({ newsletterId: null });
  });
});

describe('applying a pull', () => {
  // BEGIN, sync records, events, supplies, deleted supplies, deleted events, cursor, COMMIT.
  const STATEMENT_COUNT = 8;

  async function preparePull() {
    const { owner, member } = await createFamily();
    await owner.addEvent({ title: 'Cancelled' });
    await syncInOrder(owner, member);
    await owner.deleteEvent('Cancelled');
    await owner.edit({ note: 'Bus', supplies: [{ id: randomUUID(), label: 'Raincoat' }] });
    await owner.sync();
    return member;
  }

  async function readData(phone) {
    const { events, supplies, sharing } = phone.getState();
    const tables = await readAllTables(phone.services.connection);
    return { events, supplies, cursor: sharing.membership.cursor, tables };
  }

  test.each([...Array(STATEMENT_COUNT).keys()])(
    'leaves the data whole when write %i fails, and succeeds the next time',
    async (statementIndex) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const member = await preparePull();
      const dataBefore = await readData(member);
      injectWriteFailure(member.services.connection, statementIndex);
      await member.sync();
      expect(member.getStatus()).toBe('failed');
      expect(await readData(member)).toEqual(dataBefore);

      await member.sync();
      expect([member.getTitles(), member.getLabels()]).toEqual([[TRIP.title], ['Raincoat']]);
    },
  );

  test(`takes no more than ${STATEMENT_COUNT} writes`, async () => {
    const member = await preparePull();
    const failure = injectWriteFailure(member.services.connection, STATEMENT_COUNT);
    await member.sync();
    expect(failure.hasOccurred).toBe(false);
  });
});

test('a pull of 64 pages takes 7 transactions', async () => {
  const { owner, member } = await createFamily({ pageSize: 2 });
  await owner.provider.push(Array.from({ length: 128 }, () => createEventChange()));
  const execAsync = jest.spyOn(member.services.connection, 'execAsync');
  await member.sync();
  expect(member.getTitles()).toHaveLength(129);
  expect(execAsync.mock.calls.filter(([sql]) => sql === 'BEGIN')).toHaveLength(7);
});

test('an idle poll writes nothing and leaves the state as it is', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const { member } = await createFamily();
  await member.sync();
  const stateBefore = member.getState();
  const failure = injectWriteFailure(member.services.connection, 0);
  await member.sync();
  expect(member.getState()).toBe(stateBefore);
  expect(failure.hasOccurred).toBe(false);
});

test('a pulled tick leaves the events as they are', async () => {
  const { owner, member } = await createFamily();
  const { events } = member.getState();
  await owner.tick('Hat');
  await syncInOrder(owner, member);
  expect(member.getState().events).toBe(events);
});

test('full iCloud storage does not stop receiving', async () => {
  const { owner, member } = await createFamily();
  jest.spyOn(member.provider, 'push').mockRejectedValue(new SharingError('shareFull'));
  await member.tick('Hat');
  await owner.edit({ note: 'Bus' });
  await syncInOrder(owner, member);
  expect([member.getStatus(), member.getEvent().note]).toEqual(['storageFull', 'Bus']);
});

test('a background launch updates the reminders and the widget', async () => {
  const { owner, member } = await createFamily();
  await owner.addEvent({ title: 'Swimming', dueDate: addDays(getToday(), 3) });
  await owner.sync();
  await runBackgroundSync(createStore(member.services));
  expect(JSON.stringify(member.services.reminders.getSchedule())).toContain('Swimming');
  expect(JSON.stringify(member.services.widgets.getSnapshot())).toContain('Swimming');
});
