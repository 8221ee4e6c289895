import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { deleteAllData } from '../../src/state/thunks/deleteAllData';
import {
  abandonSharing,
  removeMember,
  setEventShared,
  stopSharing,
} from '../../src/state/thunks/sharingThunks';
import { readAllTables } from '../support/readAllTables';
import { TRIP, createFamily, createPhone, holdResponse, recordPushes, syncInOrder } from './phones';

const PLAIN_EVENT = { shareId: null, isReceived: false };

async function createFamilyWithMemberEvent() {
  const family = await createFamily();
  await family.member.addEvent({ title: 'Piano' });
  await syncInOrder(family.member, family.owner);
  return family;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, [TRIP.title]],
  [false, []],
])('starting with includesUpcoming=%s shares %j', async (includesUpcoming, expectedTitles) => {
  const backend = createFakeSharingBackend();
  const events = [TRIP, { title: 'Past', dueDate: '2001-04-01' }];
  const owner = await createPhone(backend.createDevice(), { events });
  const member = await createPhone(backend.createDevice());
  await owner.startSharing({ includesUpcoming });
  await member.join(owner.provider);
  expect(member.getTitles()).toEqual(expectedTitles);
});

test('the background task runs only while sharing is on', async () => {
  const { member } = await createFamily();
  expect(member.services.backgroundTask.isEnabled()).toBe(true);
  await member.dispatch(stopSharing());
  expect(member.services.backgroundTask.isEnabled()).toBe(false);
});

describe('when the owner stops', () => {
  test('the owner keeps everything as plain events', async () => {
    const { owner } = await createFamilyWithMemberEvent();
    await owner.dispatch(stopSharing());
    expect(owner.getStatus()).toBe('off');
    expect(Object.values(owner.getState().events)).toMatchObject([PLAIN_EVENT, PLAIN_EVENT]);
  });

  test('a member keeps only their own events, and is told after a restart too', async () => {
    const { owner, member } = await createFamilyWithMemberEvent();
    await owner.dispatch(stopSharing());
    await member.sync();
    await member.restart();
    expect(member.getStatus()).toBe('ended');
    expect(Object.values(member.getState().events)).toMatchObject([
      { title: 'Piano', ...PLAIN_EVENT },
    ]);
  });

  test('an event that both kept is not lost when one of them unshares it in a new share', async () => {
    const { owner, member } = await createFamily();
    await member.addEvent({
      title: 'Piano',
      supplies: [{ id: member.services.createId(), label: 'Score' }],
    });
    await member.sync();
    await owner.dispatch(stopSharing());
    await member.sync();
    await owner.startSharing();
    await member.join(owner.provider, { includesUpcoming: true });
    expect(member.getTitles()).toEqual([TRIP.title, 'Piano']);

    await owner.dispatch(setEventShared(owner.getEvent('Piano').id, false));
    await syncInOrder(owner, member);
    expect(member.getEvent('Piano')).toMatchObject(PLAIN_EVENT);
    expect(member.getLabels('Piano')).toEqual(['Score']);
  });
});

test('a removed member drops the received events', async () => {
  const { owner, member } = await createFamilyWithMemberEvent();
  const [, { id }] = await owner.provider.listMembers();
  await owner.dispatch(removeMember(id));
  await member.sync();
  expect(member.getTitles()).toEqual(['Piano']);
});

test.each(['offline', 'refused', 'noAccount'])('the %s error deletes nothing', async (mode) => {
  const { member } = await createFamily();
  member.provider.setMode(mode);
  await member.sync();
  expect(member.getEvent()).toMatchObject({ isReceived: true });
});

test('leaving sends the queued changes first', async () => {
  const { owner, member } = await createFamily();
  member.provider.setMode('offline');
  await member.tick('Hat');
  await member.sync();
  member.provider.setMode('ok');
  await member.dispatch(stopSharing());
  await owner.sync();
  expect(owner.getSupplies()[0].checked).toBe(true);
});

test('stopping offline rejects and changes nothing, until the user abandons the share', async () => {
  const { owner } = await createFamily();
  owner.provider.setMode('offline');
  await expect(owner.dispatch(stopSharing())).rejects.toMatchObject({ code: 'offline' });
  expect(owner.getEvent().shareId).not.toBeNull();
  await owner.dispatch(abandonSharing());
  expect(owner.getEvent()).toMatchObject(PLAIN_EVENT);
});

test('a pull in flight writes nothing after "Delete all data"', async () => {
  const { owner, member } = await createFamily();
  await owner.edit({ note: 'Bus' });
  await owner.sync();
  const { request, release } = holdResponse(member.provider, 'pull');
  const sync = member.sync();
  await request;
  await member.dispatch(deleteAllData());
  release();
  await sync;
  expect(Object.values(await readAllTables(member.services.connection)).flat()).toEqual([]);
  expect([member.getStatus(), member.getTitles()]).toEqual(['off', []]);
});

describe('a backup restored without credentials', () => {
  async function restoreMember() {
    const family = await createFamilyWithMemberEvent();
    await family.member.provider.clearCredentials();
    await family.member.restart();
    await family.member.sync();
    return family;
  }

  test('is disconnected and keeps its events', async () => {
    const { member } = await restoreMember();
    expect([member.getStatus(), member.getTitles()]).toEqual([
      'disconnected',
      [TRIP.title, 'Piano'],
    ]);
  });

  test('follows the family’s edits of its own events after rejoining', async () => {
    const { owner, member } = await restoreMember();
    await member.dispatch(stopSharing());
    await owner.edit({ note: 'Room 2' }, 'Piano');
    await owner.sync();
    await member.join(owner.provider);
    expect(member.getEvent('Piano')).toMatchObject({ note: 'Room 2', isReceived: false });
  });

  test('neither sends nor loses an edit made before rejoining', async () => {
    const { owner, member } = await restoreMember();
    await member.dispatch(stopSharing());
    await member.edit({ note: 'Private' }, 'Piano');
    const getPushes = recordPushes(member);
    await member.join(owner.provider);
    expect(member.getEvent('Piano')).toMatchObject({ note: 'Private', shareId: null });
    expect(getPushes()).toEqual([]);
  });
});

describe('credentials that outlive a reinstall', () => {
  test('let the owner resume the share', async () => {
    const { owner } = await createFamily();
    const reinstalled = await createPhone(owner.provider);
    await reinstalled.startSharing();
    expect(reinstalled.getTitles()).toEqual([TRIP.title]);
  });

  test('let a member rejoin without being listed twice', async () => {
    const { owner, member } = await createFamily();
    const reinstalled = await createPhone(member.provider);
    await reinstalled.join(owner.provider);
    expect(reinstalled.getTitles()).toEqual([TRIP.title]);
    expect(await owner.provider.listMembers()).toHaveLength(2);
  });

  test('let a member start a share of their own', async () => {
    const { member } = await createFamily();
    const reinstalled = await createPhone(member.provider);
    await reinstalled.startSharing();
    expect([reinstalled.getStatus(), reinstalled.getTitles()]).toEqual(['synced', []]);
  });

  test('do not end the earlier share when its owner joins another', async () => {
    const { backend, owner, member } = await createFamily();
    const reinstalled = await createPhone(owner.provider);
    await reinstalled.join(backend.createDevice());
    await member.sync();
    expect([reinstalled.getStatus(), member.getTitles()]).toEqual(['synced', [TRIP.title]]);
  });
});
