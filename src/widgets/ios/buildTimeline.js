import { addDays, getLocalDate, getLocalInstant } from '../../utils/dates';
import { buildExpiredProps, buildWidgetProps } from '../buildWidgetProps';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
export const TIMELINE_DAY_COUNT = 28;

/**
 * Returns `{ date, props }` entries for `now` and each coming local midnight. iOS keeps showing the
 * last entry, so that one names no event: it is the empty state or a request to open the app.
 */
export function buildTimeline(snapshot, now) {
  const today = getLocalDate(now);
  const entries = [];
  for (let dayOffset = 0; dayOffset <= TIMELINE_DAY_COUNT; dayOffset += 1) {
    const day = addDays(today, dayOffset);
    const date = dayOffset === 0 ? now : getLocalInstant(day, '00:00');
    const props = buildWidgetProps(snapshot, day);
    if (props.items.length === 0) return [...entries, { date, props }];
    const isExpired = dayOffset === TIMELINE_DAY_COUNT;
    entries.push({ date, props: isExpired ? buildExpiredProps(snapshot.language) : props });
  }
  return entries;
}
