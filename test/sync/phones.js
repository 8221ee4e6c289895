import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { createDraft, createDraftFromEvent } from '../../src/domain/eventDraft';
import { selectEventChild, selectEvents } from '../../src/state/selectors/eventSelectors';
import { selectStoredSupplies } from '../../src/state/selectors/supplySelectors';
import { selectSharing, selectSyncStatus } from '../../src/state/slices/sharingSlice';
import { createEvents, deleteEvent, editEvent } from '../../src/state/thunks/eventThunks';
import { joinSharing, startSharing } from '../../src/state/thunks/sharingThunks';
import { toggleSupply } from '../../src/state/thunks/supplyThunks';
import { syncNow } from '../../src/sync/syncNow';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';

export const TRIP = {
  title: 'Field trip',
  dueDate: '2099-05-20',
  child: 'Haruto',
  supplies: ['Hat', 'Lunch'],
};

/** A phone on the real store and SQL, with the user's actions as methods. Events go by title. */
export async function createPhone(provider, { children, events, ...serviceOverrides } = {}) {
  const sharingProviders = { server: provider, icloud: null };
  const services = await createTestServices({ sharingProviders, ...serviceOverrides });
  const phone = {
    provider,
    services,
    store: (await createTestStore({ services, children, events })).store,
    dispatch: (action) => phone.store.dispatch(action),
    getState: () => phone.store.getState(),
    getStatus: () => selectSyncStatus(phone.getState()),
    getTitles: () => selectEvents(phone.getState()).map((event) => event.title),
    getEvent: (title = TRIP.title) =>
      selectEvents(phone.getState()).find((event) => event.title === title),
    getChild: (title) => selectEventChild(phone.getState(), phone.getEvent(title)),
    getSupplies: (title) => selectStoredSupplies(phone.getState(), phone.getEvent(title).id),
    getLabels: (title) => phone.getSupplies(title).map((supply) => supply.label),
    getDraft: (title) =>
      createDraftFromEvent(phone.getEvent(title), phone.getSupplies(title), phone.getChild(title)),
    /** Returns a function that saves `fields` from an editor that was opened now. */
    openEditor(title) {
      const original = { event: phone.getEvent(title), supplies: phone.getSupplies(title) };
      const draft = phone.getDraft(title);
      return (fields) =>
        phone.dispatch(editEvent(original.event.id, draft, { ...draft, ...fields }, original));
    },
    sync: () => phone.dispatch(syncNow()),
    async restart() {
      phone.store = (await createTestStore({ services })).store;
    },
    addEvent: (fields) =>
      phone.dispatch(createEvents([createDraft({ dueDate: TRIP.dueDate, ...fields })])),
    edit: (fields, title) => phone.openEditor(title)(fields),
    deleteEvent: (title) => phone.dispatch(deleteEvent(phone.getEvent(title).id)),
    tick(label, title) {
      const { eventId, id } = phone.getSupplies(title).find((supply) => supply.label === label);
      return phone.dispatch(toggleSupply(eventId, id));
    },
    async startSharing(options) {
      const profile = { providerName: 'server', displayName: 'Misaki', includesUpcoming: true };
      await phone.dispatch(startSharing({ ...profile, ...options }));
      await phone.sync();
      return selectSharing(phone.getState()).invitation;
    },
    async join(ownerProvider, options) {
      const invitation = await ownerProvider.invite({ displayName: 'Misaki' });
      await phone.dispatch(
        joinSharing({ providerName: 'server', displayName: 'Kenta', invitation, ...options }),
      );
      await phone.sync();
    },
  };
  return phone;
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

/** An owner who shares TRIP, and a member who has received it. */
export async function createFamily({ pageSize, member: memberData } = {}) {
  const backend = createFakeSharingBackend({ pageSize });
  const owner = await createPhone(backend.createDevice(), { children: ['Haruto'], events: [TRIP] });
  const member = await createPhone(backend.createDevice(), memberData);
  await owner.startSharing();
  await member.join(owner.provider);
  return { backend, owner, member };
}

/** Returns a function that lists the changes that `phone` has pushed since this call. */
export function recordPushes(phone) {
  const push = jest.spyOn(phone.provider, 'push');
  return () => push.mock.calls.flatMap(([changes]) => changes);
}

/** Holds back the next response to `method`. `request` resolves once the provider has handled it. */
export function holdResponse(provider, method) {
  const sendRequest = provider[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const request = new Promise((resolve) => {
    jest.spyOn(provider, method).mockImplementationOnce(async (...parameters) => {
      const response = await sendRequest(...parameters);
      resolve();
      await released;
      return response;
    });
  });
  return { request, release };
}
