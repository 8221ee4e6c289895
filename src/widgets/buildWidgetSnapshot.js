import { NO_CHILD_PALETTE } from '../constants/colors';
import { getUncheckedLabels } from '../domain/supplies';

export const SNAPSHOT_EVENT_COUNT = 5;
const SNAPSHOT_SUPPLY_COUNT = 3;

function toSnapshotEvent({ event, child, supplies }) {
  const uncheckedLabels = getUncheckedLabels(supplies);
  return {
    id: event.id,
    title: event.title,
    dueDate: event.dueDate,
    time: event.time,
    childName: child?.name ?? null,
    childColor: child?.color ?? NO_CHILD_PALETTE.light.base,
    supplies: uncheckedLabels.slice(0, SNAPSHOT_SUPPLY_COUNT),
    remainingCount: uncheckedLabels.length,
    totalCount: supplies.length,
  };
}

/**
 * Builds the WidgetSnapshot from chronological `{ event, child, supplies }` entries. `events` are
 * the next five; `laterEvents` replace them as days pass while the app is closed.
 */
export function buildWidgetSnapshot(entries, language) {
  const events = entries.map(toSnapshotEvent);
  return {
    language,
    events: events.slice(0, SNAPSHOT_EVENT_COUNT),
    laterEvents: events.slice(SNAPSHOT_EVENT_COUNT),
  };
}
