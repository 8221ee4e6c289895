import { isInCalendarRange } from '../../domain/calendarRange';
import {
  buildEventAddition,
  buildEventDeletion,
  buildEventEdit,
  buildNewEvent,
  buildRecreatedEvent,
} from '../../domain/eventChanges';
import { i18n } from '../../i18n';
import { eventEdited, eventsCreated } from '../actions';
import { selectEvent } from '../selectors/eventSelectors';
import { selectStoredSupplies } from '../selectors/supplySelectors';
import { selectToday } from '../slices/appSlice';
import { childFilterSelected, dateSelected } from '../slices/calendarSlice';
import { selectShareId } from '../slices/sharingSlice';
import { snackbarShown } from '../slices/snackbarSlice';
import { commitChanges } from './commitChanges';

function describeSavedEvents(dueDates, today) {
  const hiddenDates = dueDates.filter((date) => !isInCalendarRange(date, today));
  const laterCount = hiddenDates.filter((date) => date > today).length;
  const summary = i18n.t('saved.summary', { count: dueDates.length });
  if (hiddenDates.length === 0) return { message: summary };
  const remark =
    laterCount > 0
      ? i18n.t('saved.afterNextMonth', { count: laterCount })
      : i18n.t('saved.beforeThisMonth', { count: hiddenDates.length });
  const href = laterCount > 0 ? '/events' : '/events?period=past';
  return { message: `${summary}\n${remark}`, link: { label: i18n.t('saved.view'), href } };
}

/** Moves Calendar to the first saved day that it can show, and confirms the save. */
const announceSavedEvents = (events) => (dispatch, getState) => {
  const today = selectToday(getState());
  const dueDates = events.map((event) => event.dueDate).sort();
  const firstVisibleDate = dueDates.find((date) => isInCalendarRange(date, today));
  if (firstVisibleDate) dispatch(dateSelected(firstVisibleDate));
  dispatch(childFilterSelected(null));
  dispatch(snackbarShown(describeSavedEvents(dueDates, today)));
};

function buildAdditions(state, additions, newsletterId) {
  return additions
    .filter(({ eventId }) => selectEvent(state, eventId))
    .map((addition) => {
      const { eventId } = addition;
      return buildEventAddition(
        selectEvent(state, eventId),
        selectStoredSupplies(state, eventId),
        addition,
        newsletterId,
      );
    });
}

/**
 * Saves valid, normalized drafts, the newsletter that they came from, and its `additions` to saved
 * events (see `getAddition`), in one transaction.
 */
export const createEvents =
  (drafts, newsletter, additions = []) =>
  async (dispatch, _, { createId }) => {
    const { events } = await dispatch(
      commitChanges((state) => {
        const context = { shareId: selectShareId(state), newsletterId: newsletter?.id };
        const records = [
          ...drafts.map((draft) => buildNewEvent(draft, { ...context, id: createId() })),
          ...buildAdditions(state, additions, newsletter?.id),
        ];
        return {
          newsletters: newsletter ? [newsletter] : [],
          events: records.map((record) => record.event),
          supplies: records.flatMap((record) => record.supplies),
        };
      }),
    );
    dispatch(announceSavedEvents(events));
    dispatch(eventsCreated());
  };

/**
 * Applies an edit. If a family member deleted or unshared the event meanwhile, it is recreated from
 * the draft and from `original`, the `{ event, supplies }` that the editor opened with.
 */
export const editEvent = (eventId, initialDraft, draft, original) => async (dispatch) => {
  await dispatch(
    commitChanges((state) => {
      const shareId = selectShareId(state);
      const event = selectEvent(state, eventId);
      if (!event) return buildRecreatedEvent(draft, original, shareId);
      const supplies = selectStoredSupplies(state, eventId);
      return buildEventEdit({ event, supplies, initialDraft, draft, shareId });
    }),
  );
  dispatch(eventEdited(eventId));
};

export const deleteEvent = (eventId, { deleteFromGoogle = false } = {}) =>
  commitChanges((state) => {
    const event = selectEvent(state, eventId);
    return buildEventDeletion(event ? [event] : [], deleteFromGoogle);
  });
