import { act, screen } from 'expo-router/testing-library';
import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { SharingError } from '../../src/services/sharing/SharingError';
import { selectSharing } from '../../src/state/slices/sharingSlice';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';
import { createFamily } from '../sync/phones';

const TRIP = {
  title: 'Field trip',
  dueDate: '2027-05-20',
  time: '08:15',
  child: 'Haruto',
  supplies: ['Hat', 'Lunch'],
  note: 'Meet at the gate.',
};
const FAMILY = { children: ['Haruto'], events: [TRIP, { title: 'Piano', dueDate: '2027-05-22' }] };
const getDetailUrl = ({ events }) => `/events/${events[0].id}`;

/** Renders a phone with the named providers. `other` is a second device on the same backend. */
async function renderPhone(providerNames, options) {
  const backend = createFakeSharingBackend();
  const createProvider = (name) => (providerNames.includes(name) ? backend.createDevice() : null);
  const sharingProviders = { server: createProvider('server'), icloud: createProvider('icloud') };
  const app = await renderApp({
    services: await createTestServices({ sharingProviders }),
    ...options,
  });
  return { ...app, ...sharingProviders, other: backend.createDevice() };
}

async function createInvitation() {
  await press('Invite family');
  typeText('Your name', 'Misaki');
  await press('Create invitation');
}

async function listSharedTitles(provider) {
  const { changes } = await provider.pull(null);
  return changes.map((change) => change.fields?.title).filter(Boolean);
}

afterEach(() => jest.restoreAllMocks());

describe('inviting', () => {
  test('says so when no provider exists', async () => {
    await renderPhone([], { url: '/sharing' });
    expect(screen.getByText('Sharing isn’t available')).toBeOnTheScreen();
  });

  test('sends the link and the code through the system share sheet', async () => {
    const { store, services } = await renderPhone(['server'], { url: '/sharing' });
    await createInvitation();
    await press('Send invitation');
    const [text] = services.systemLog.sharedTexts;
    expect(text).toContain(selectSharing(store.getState()).invitation.url);
    expect(text).toContain(screen.getByText(/^\w{4}-\w{4}$/).props.children);
  });

  test('asks for an iCloud sign-in when the account is missing', async () => {
    const { icloud } = await renderPhone(['server', 'icloud'], { url: '/sharing/start' });
    icloud.setMode('noAccount');
    typeText('Your name', 'Misaki');
    await press('iPhone only', 'radio');
    await press('Create invitation');
    expect(screen.getByText('Sign in to iCloud in Settings')).toBeOnTheScreen();
  });

  test('from an event’s detail shares that event alone', async () => {
    const { server } = await renderPhone(['server'], { ...FAMILY, url: getDetailUrl });
    await press('Share');
    await press(/^Share with family/);
    await createInvitation();
    expect(await listSharedTitles(server)).toEqual(['Field trip']);
  });
});

describe('joining', () => {
  async function join(text) {
    if (text) typeText('Invitation code or link', text);
    typeText('Your name', 'Kenta');
    await press('Join');
  }

  test('accepts a full-width code and shares nothing by default', async () => {
    const { other } = await renderPhone(['server'], { ...FAMILY, url: '/join' });
    const { code } = await other.invite({ displayName: 'Misaki' });
    const toFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);
    await join(code.toLowerCase().replace(/./g, toFullWidth));
    expect(screen).toHavePathname('/');
    expect(await other.listMembers()).toMatchObject([{}, { displayName: 'Kenta' }]);
    expect(await listSharedTitles(other)).toEqual([]);
  });

  test.each([
    ['K7M4-9QX0', /^Check the code/],
    ['Join me: https://www.icloud.com/share/abc', /works only on an iPhone/],
    ['K7M4-9QXP', /^No invitation has this code/],
  ])('explains what is wrong with "%s"', async (text, expectedMessage) => {
    await renderPhone(['server'], { url: '/join' });
    await join(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says that a link has expired', async () => {
    const { server } = await renderPhone(['server'], { url: '/join/K7M49QXP' });
    jest.spyOn(server, 'acceptInvite').mockRejectedValue(new SharingError('invitationExpired'));
    await join();
    expect(screen.getByText(/^This invitation has expired/)).toBeOnTheScreen();
  });

  test('a tapped iCloud link on a fresh install joins after confirmation', async () => {
    const settings = { hasCompletedOnboarding: false };
    const { icloud, other } = await renderPhone(['icloud'], { settings });
    const { url } = await other.invite({ displayName: 'Misaki' });
    act(() => icloud.openInvitationLink(url));
    await advanceTime();
    expect(await other.listMembers()).toHaveLength(1);
    await join();
    expect(await other.listMembers()).toHaveLength(2);
    expect(screen).toHavePathname('/');
  });
});

describe('while sharing', () => {
  async function renderOwner(url) {
    jest.useFakeTimers();
    const { owner, member } = await createFamily();
    await renderApp({ services: owner.services, url: url ?? `/events/${owner.getEvent().id}` });
    return { owner, member };
  }

  test('the owner removes a member', async () => {
    await renderOwner('/sharing');
    await press('Remove Kenta');
    await press('Remove');
    expect(screen.getByText('1 member')).toBeOnTheScreen();
  });

  test('a new display name reaches the family', async () => {
    const { member } = await renderOwner('/sharing/name');
    typeText('Your name', ' Mom ');
    await press('Save');
    expect(await member.provider.listMembers()).toMatchObject([{ displayName: 'Mom' }, {}]);
  });

  test('the detail’s switch unshares the event', async () => {
    const { owner } = await renderOwner();
    await press('Share');
    await press('Share with family', 'switch');
    expect(await listSharedTitles(owner.provider)).toEqual([]);
  });

  test('a visible list receives changes within seconds', async () => {
    const { member } = await renderOwner();
    await member.tick('Hat');
    await advanceTime(4000);
    expect(screen.getByRole('checkbox', { name: 'Hat' })).toBeChecked();
  });

  test('a pulled change leaves an open editor’s text alone', async () => {
    const { owner, member } = await renderOwner();
    await press('Edit');
    typeText('Title', 'Zoo trip');
    await member.edit({ title: 'Farm trip' });
    act(() => owner.services.network.setOnline(false));
    act(() => owner.services.network.setOnline(true));
    await advanceTime();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zoo trip');
  });

  test('failures back off, and Retry syncs at once', async () => {
    const { owner } = await renderOwner();
    const pull = jest
      .spyOn(owner.provider, 'pull')
      .mockRejectedValue(new SharingError('unavailable'));
    // One poll at 4 s, then retries at 6, 10, 18 and 34 s.
    await advanceTime(60_000);
    expect(pull).toHaveBeenCalledTimes(5);
    expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
    pull.mockRestore();
    await press('Retry');
    expect(screen.queryByText('Couldn’t sync')).toBeNull();
  });

  test('a screen without shared data does not poll', async () => {
    const { owner } = await renderOwner('/children');
    const pull = jest.spyOn(owner.provider, 'pull');
    await advanceTime(20_000);
    expect(pull).not.toHaveBeenCalled();
  });
});

test('an event can be sent as text', async () => {
  const { services } = await renderPhone([], { ...FAMILY, url: getDetailUrl });
  await press('Share');
  await press(/^Send as text/);
  expect(services.systemLog.sharedTexts).toEqual([
    'Field trip (Haruto)\nThu, May 20, 2027 8:15\n\nSupplies\n- Hat\n- Lunch\n\nMeet at the gate.',
  ]);
});
