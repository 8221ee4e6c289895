import { getAvailableColors, getChildAssignment } from '../../domain/children';
import { buildEventDeletion } from '../../domain/eventChanges';
import { reviseRecord } from '../../domain/records';
import { toSingleLine } from '../../utils/text';
import { selectChild, selectChildren } from '../selectors/childSelectors';
import { selectEventsOfChild } from '../selectors/eventSelectors';
import { commitChanges } from './commitChanges';

/** Adds a child, or updates the one with this `id`. */
export const saveChild = ({ id, name, color }) =>
  commitChanges((state) => {
    const createdAt = selectChild(state, id)?.createdAt ?? new Date().toISOString();
    // A rename must carry along this phone's events that match the child only by name. Received
    // events keep their sender's name, or the rename would detach them on the sender's phone.
    const nameMatchedEvents = selectEventsOfChild(state, id).filter(
      (event) => !event.childId && !event.isReceived,
    );
    return {
      children: [{ id, name: toSingleLine(name), color, createdAt }],
      events: nameMatchedEvents.map((event) => ({ ...event, ...getChildAssignment(id) })),
    };
  });

/** Registers a family member's child, in the family's color if that is available here. */
export const addRemoteChild =
  ({ name, color }) =>
  (dispatch, getState, { createId }) => {
    const availableColors = getAvailableColors(selectChildren(getState()));
    const localColor = availableColors.includes(color) ? color : availableColors[0];
    return dispatch(saveChild({ id: createId(), name, color: localColor }));
  };

/**
 * Deletes a child and, in the same transaction, deletes its events or moves them to
 * `targetChildId` (null keeps them without a child).
 */
export const deleteChild = (
  childId,
  { deleteEvents = false, deleteFromGoogle = false, targetChildId = null } = {},
) =>
  commitChanges((state) => {
    const events = selectEventsOfChild(state, childId);
    const eventChanges = deleteEvents
      ? buildEventDeletion(events, deleteFromGoogle)
      : { events: events.map((event) => reviseRecord(event, getChildAssignment(targetChildId))) };
    return {
      ...eventChanges,
      newsletters: Object.values(state.newsletters)
        .filter((newsletter) => newsletter.childId === childId)
        .map((newsletter) => ({ ...newsletter, childId: deleteEvents ? null : targetChildId })),
      deletedChildren: [selectChild(state, childId)],
    };
  });
