import { syncRecordRepository } from '../../database/repositories/syncRecordRepository';
import { reviseRecord } from '../../domain/records';
import {
  beginMembership,
  dismissEndedMembership,
  endMembership,
  getProvider,
  isCurrentMembership,
  runInMembership,
} from '../../sync/membership';
import { registerDevice } from '../../sync/registerDevice';
import { syncNow } from '../../sync/syncNow';
import { selectEvent, selectEvents } from '../selectors/eventSelectors';
import { selectToday } from '../slices/appSlice';
import { selectSettings } from '../slices/settingsSlice';
import {
  invitationChanged,
  membersLoaded,
  outboxChanged,
  selectMembership,
  selectShareId,
  selectSharing,
} from '../slices/sharingSlice';
import { commitChanges } from './commitChanges';
import { updateSettings } from './settingsThunks';

const getActiveProvider = (state, { sharingProviders }) =>
  getProvider(sharingProviders, selectMembership(state)?.provider);

function createEventSelector({ includesUpcoming, eventId }) {
  return (state) =>
    selectEvents(state).filter(
      (event) => event.id === eventId || (includesUpcoming && event.dueDate >= selectToday(state)),
    );
}

/** iCloud has presented the system's sheet instead, and its link admits only invited accounts. */
const showInvitation = (invitation) => (dispatch, getState) => {
  if (selectMembership(getState())?.provider === 'server') dispatch(invitationChanged(invitation));
};

/**
 * Creates a share and its first invitation.
 *
 * @param {{ providerName: 'server' | 'icloud', displayName: string, includesUpcoming?: boolean,
 *   eventId?: string }} options The event with `eventId` is shared in any case.
 */
export const startSharing =
  ({ providerName, displayName, ...eventOptions }) =>
  async (dispatch, _, { sharingProviders }) => {
    const provider = getProvider(sharingProviders, providerName);
    await dispatch(updateSettings({ displayName }));
    const invitation = await registerDevice(provider, () => provider.invite({ displayName }));
    const share = { shareId: invitation.shareId, provider: providerName, role: 'owner' };
    await dispatch(beginMembership(share, createEventSelector(eventOptions)));
    dispatch(showInvitation(invitation));
  };

/** Joins the share of `invitation`, a `{ code }` or a `{ url }`. */
export const joinSharing =
  ({ providerName, invitation, displayName, includesUpcoming }) =>
  async (dispatch, _, { sharingProviders }) => {
    const provider = getProvider(sharingProviders, providerName);
    const { shareId } = await registerDevice(provider, () =>
      provider.acceptInvite(invitation, { displayName }),
    );
    // A link can open a fresh install, which goes straight to the family's events.
    await dispatch(updateSettings({ displayName, hasCompletedOnboarding: true }));
    const share = { shareId, provider: providerName, role: 'member' };
    await dispatch(beginMembership(share, createEventSelector({ includesUpcoming })));
  };

export const inviteMember = () => async (dispatch, getState, services) => {
  const { displayName } = selectSettings(getState());
  dispatch(showInvitation(await getActiveProvider(getState(), services).invite({ displayName })));
};

/** Never rejects: the sync status reports the same failure, and the last list stays on screen. */
export const refreshMembers =
  () =>
  async (dispatch, getState, { sharingProviders }) => {
    const membership = selectMembership(getState());
    const members = await sharingProviders[membership?.provider]?.listMembers().catch(() => null);
    if (members && isCurrentMembership(getState(), membership)) dispatch(membersLoaded(members));
  };

export const removeMember = (memberId) => async (dispatch, getState, services) => {
  await getActiveProvider(getState(), services).removeMember(memberId);
  await dispatch(refreshMembers());
};

export const changeDisplayName = (displayName) => async (dispatch, getState, services) => {
  await getActiveProvider(getState(), services).setDisplayName(displayName);
  await dispatch(updateSettings({ displayName }));
  await dispatch(refreshMembers());
};

/** Shares or unshares an event that this phone created. */
export const setEventShared = (eventId, isShared) =>
  commitChanges((state) => {
    const event = selectEvent(state, eventId);
    if (!event || event.isReceived) return {};
    return { events: [reviseRecord(event, { shareId: isShared ? selectShareId(state) : null })] };
  });

/** Syncs at the user's request, which also offers the refused changes again. */
export const retrySync = () => async (dispatch, getState) => {
  if (selectSharing(getState()).refusedCount > 0) {
    await dispatch(
      runInMembership(selectMembership(getState()), async (connection) => {
        await syncRecordRepository.requeueRefused(connection);
        dispatch(outboxChanged(await syncRecordRepository.countOutbox(connection)));
      }),
    );
  }
  await dispatch(syncNow());
};

/** Stops the share as its owner, or leaves it. Rejects with SharingError if it can't be reached. */
export const stopSharing =
  () =>
  async (dispatch, getState, { sharingProviders }) => {
    const membership = selectMembership(getState());
    if (!membership) return;
    // The owner receives the members' last changes, and a member sends their own.
    await dispatch(syncNow());
    await sharingProviders[membership.provider]?.stop();
    await dispatch(endMembership(membership));
    // A concurrent poll can have received "share ended" first.
    await dispatch(dismissEndedMembership());
  };

/** Makes no request. */
export const eraseSharingCredentials =
  () =>
  (_, __, { sharingProviders }) =>
    Promise.all(Object.values(sharingProviders).map((provider) => provider?.clearCredentials()));

/** Turns sharing off on this phone only, for a share that can't be reached. */
export const abandonSharing = () => async (dispatch, getState) => {
  const membership = selectMembership(getState());
  await dispatch(eraseSharingCredentials());
  if (membership) await dispatch(endMembership(membership));
};
