import { CHILD_COLORS } from '../../src/constants/colors';
import { deleteChild, saveChild } from '../../src/state/thunks/childThunks';
import { commitChanges } from '../../src/state/thunks/commitChanges';
import { retrySync, setEventShared } from '../../src/state/thunks/sharingThunks';
import { injectWriteFailure } from '../support/injectWriteFailure';
import { readAllTables } from '../support/readAllTables';
import { TRIP, createFamily, createPhone, holdResponse, recordPushes, syncInOrder } from './phones';

afterEach(() => jest.restoreAllMocks());

test('a tick sends that supply alone', async () => {
  const { owner } = await createFamily();
  const getPushes = recordPushes(owner);
  await owner.tick('Hat');
  await owner.sync();
  expect(getPushes()).toMatchObject([{ type: 'supply', fields: { label: 'Hat', checked: true } }]);
});

test('a change to local-only fields sends nothing', async () => {
  const { owner } = await createFamily();
  const getPushes = recordPushes(owner);
  const event = { ...owner.getEvent(), googleEventId: 'google-1', googleSyncState: 'synced' };
  await owner.dispatch(commitChanges(() => ({ events: [event] })));
  await owner.sync();
  expect(getPushes()).toEqual([]);
});

test('an unshared event sends nothing', async () => {
  const { owner } = await createFamily();
  const getPushes = recordPushes(owner);
  await owner.addEvent({ title: 'Surprise party', isShared: false });
  await owner.edit({ note: 'Secret' }, 'Surprise party');
  await owner.deleteEvent('Surprise party');
  await owner.sync();
  expect(getPushes()).toEqual([]);
});

test('a tick reads no table while sharing is off', async () => {
  const phone = await createPhone(null, { children: ['Haruto'], events: [TRIP] });
  const queries = ['getAllAsync', 'getFirstAsync'].map((method) =>
    jest.spyOn(phone.services.connection, method),
  );
  await phone.tick('Hat');
  expect(queries.flatMap((query) => query.mock.calls)).toEqual([]);
});

test('deleting an event removes it and its supplies from the share', async () => {
  const { owner, member } = await createFamily();
  await member.deleteEvent();
  await syncInOrder(member, owner);
  expect(owner.getTitles()).toEqual([]);
  expect((await owner.provider.pull(null)).changes.map(({ fields }) => fields)).toEqual([
    null,
    null,
    null,
  ]);
});

test('an event shared again has its current supplies only', async () => {
  const { owner, member } = await createFamily();
  const eventId = owner.getEvent().id;
  await owner.dispatch(setEventShared(eventId, false));
  await syncInOrder(owner, member);
  expect(member.getTitles()).toEqual([]);
  await owner.edit({ supplies: owner.getDraft().supplies.slice(1) });
  await owner.dispatch(setEventShared(eventId, true));
  await syncInOrder(owner, member);
  expect(member.getLabels()).toEqual(['Lunch']);
});

test('a child’s new name and color reach the family', async () => {
  const { owner, member } = await createFamily();
  const child = { name: 'Haru', color: CHILD_COLORS[4] };
  await owner.dispatch(saveChild({ id: owner.getChild().id, ...child }));
  await syncInOrder(owner, member);
  expect(member.getChild()).toMatchObject(child);
});

test('a child’s rename does not overwrite an edit that has not arrived yet', async () => {
  const { owner, member } = await createFamily();
  await member.edit({ note: 'Meet at 8' });
  await member.sync();
  await owner.dispatch(saveChild({ ...owner.getChild(), name: 'Haru' }));
  await owner.sync();
  expect(owner.getEvent().note).toBe('Meet at 8');
});

test('a deleted child’s kept events lose the child on every phone', async () => {
  const { owner, member } = await createFamily();
  await owner.dispatch(deleteChild(owner.getChild().id));
  await syncInOrder(owner, member);
  expect(member.getChild()).toBeNull();
});

test('saving an editor after a remote deletion recreates the event, even on a slow clock', async () => {
  const { owner, member } = await createFamily();
  const saveEditor = member.openEditor();
  await owner.deleteEvent();
  await syncInOrder(owner, member);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 3_600_000);
  await saveEditor({ note: 'Still on' });
  await syncInOrder(member, owner);
  expect(owner.getEvent()).toMatchObject({ note: 'Still on', isReceived: false });
  expect(owner.getLabels()).toEqual(TRIP.supplies);
});

test('queued changes survive a restart', async () => {
  const { owner, member } = await createFamily();
  owner.provider.setMode('offline');
  await owner.tick('Hat');
  await owner.sync();
  await owner.restart();
  owner.provider.setMode('ok');
  await syncInOrder(owner, member);
  expect(member.getSupplies()[0].checked).toBe(true);
});

test('an edit made during a push is sent too', async () => {
  const { owner, member } = await createFamily();
  const { request, release } = holdResponse(owner.provider, 'push');
  await owner.edit({ note: 'First' });
  await request;
  await owner.edit({ note: 'Second' });
  release();
  await syncInOrder(owner, member);
  expect(member.getEvent().note).toBe('Second');
});

test.each([0, 1, 2, 3])(
  'a failure of write %i stores neither an edit nor its outbox row',
  async (index) => {
    const { owner } = await createFamily();
    const tablesBefore = await readAllTables(owner.services.connection);
    injectWriteFailure(owner.services.connection, index);
    await expect(owner.edit({ note: 'Lost' })).rejects.toThrow('disk I/O error');
    expect(await readAllTables(owner.services.connection)).toEqual(tablesBefore);
  },
);

describe('a refused change', () => {
  const createRefusal = ({ type, id }) => ({ type, id, reason: 'recordLimit' });

  async function refuseHat() {
    const family = await createFamily();
    const { owner } = family;
    const { push } = owner.provider;
    const isRefused = (change) => change.fields.label === 'Hat';
    const spy = jest.spyOn(owner.provider, 'push').mockImplementation(async (changes) => {
      await push(changes.filter((change) => !isRefused(change)));
      return { refused: changes.filter(isRefused).map(createRefusal) };
    });
    await owner.tick('Hat');
    await owner.tick('Lunch');
    await syncInOrder(owner, family.member);
    spy.mockRestore();
    return family;
  }

  test('is reported and does not block the others', async () => {
    const { owner, member } = await refuseHat();
    expect(owner.getStatus()).toBe('refused');
    expect(member.getSupplies().map((supply) => supply.checked)).toEqual([false, true]);
  });

  test('is no longer reported once its record is deleted', async () => {
    const { owner } = await refuseHat();
    jest
      .spyOn(owner.provider, 'push')
      .mockImplementation(async (changes) => ({ refused: changes.map(createRefusal) }));
    await owner.deleteEvent();
    await owner.sync();
    expect(owner.getStatus()).toBe('synced');
  });

  test('is offered again on retry', async () => {
    const { owner, member } = await refuseHat();
    await owner.dispatch(retrySync());
    await member.sync();
    expect(member.getSupplies().map((supply) => supply.checked)).toEqual([true, true]);
  });
});
