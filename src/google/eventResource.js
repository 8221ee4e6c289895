import moment from 'moment';
import { addDays, getLocalInstant } from '../utils/dates';

// Google may render a description as HTML, and its clients disagree on decoding entities.
const replaceAngleBrackets = (text) => text.replaceAll('<', '＜').replaceAll('>', '＞');

function buildSchedule({ dueDate, time }, timeZone) {
  // The end date is exclusive.
  if (!time) return { start: { date: dueDate }, end: { date: addDays(dueDate, 1) } };
  const start = moment(getLocalInstant(dueDate, time));
  return {
    start: { dateTime: start.format(), timeZone },
    end: { dateTime: start.clone().add(1, 'hour').format(), timeZone },
  };
}

/**
 * Returns the Calendar API's event resource: all day, or one hour if the content has a time.
 *
 * @param {import('./exportContent').ExportContent} content
 * @param {string | null} timeZone The IANA name of the device's time zone.
 */
export function buildEventResource(content, timeZone) {
  return {
    summary: content.title,
    description: content.supplies.map((label) => `・${replaceAngleBrackets(label)}`).join('\n'),
    ...buildSchedule(content, timeZone),
  };
}
