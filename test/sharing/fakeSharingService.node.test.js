import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { createEventChange } from './changeFactories';
import { createShare, expectSharingError, pullAllPages } from './sharingHelpers';
import { describeSharingServiceContract } from './sharingServiceContract';

describeSharingServiceContract(async () => createFakeSharingBackend());

describe('fake sharing service', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['noAccount', 'noAccount'],
    ['offline', 'offline'],
    ['refused', 'forbidden'],
  ])('in mode %s rejects with %s and stores nothing', async (mode, code) => {
    const { owner, member } = await createShare(createFakeSharingBackend());
    owner.setMode(mode);
    await expectSharingError(owner.push([createEventChange()]), code);
    expect((await pullAllPages(member)).changes).toEqual([]);
  });

  it('in mode slow applies a push after slowDelayMs', async () => {
    const { owner, member } = await createShare(createFakeSharingBackend({ slowDelayMs: 500 }));
    jest.useFakeTimers();
    owner.setMode('slow');
    owner.push([createEventChange()]);
    await jest.advanceTimersByTimeAsync(499);
    expect((await member.pull(null)).changes).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(1);
    expect((await member.pull(null)).changes).toHaveLength(1);
  });

  it('limits a page to pageSize changes', async () => {
    const { owner } = await createShare(createFakeSharingBackend({ pageSize: 1 }));
    const changes = [createEventChange(), createEventChange()];
    await owner.push(changes);
    expect(await owner.pull(null)).toMatchObject({ changes: [changes[0]], hasMore: true });
  });
});
