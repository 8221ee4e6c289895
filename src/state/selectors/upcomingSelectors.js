import { getEventChild } from '../../domain/children';
import { selectChildren } from './childSelectors';
import { selectEventsFrom } from './eventSelectors';
import { selectStoredSupplies } from './supplySelectors';

/** The events due on or after `date`, in chronological order, as `{ event, child, supplies }`. */
export function selectUpcomingEntries(state, date) {
  const children = selectChildren(state);
  return selectEventsFrom(state, date).map((event) => ({
    event,
    child: getEventChild(event, children),
    supplies: selectStoredSupplies(state, event.id),
  }));
}
