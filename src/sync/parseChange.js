import moment from 'moment';
import { CHILD_COLORS } from '../constants/colors';
import {
  MAX_CHILD_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SUPPLY_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import { DATE_FORMAT } from '../utils/dates';
import { toSingleLine, truncateCharacters } from '../utils/text';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
// The year is below 9000, so that the next version's `updatedAt` also has four digits.
const TIMESTAMP_PATTERN = /^[0-8]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const MAX_ORDER = 2 ** 31 - 1;

const isString = (value) => typeof value === 'string';
const matchesPattern = (value, pattern) => isString(value) && pattern.test(value);
const isUuid = (value) => matchesPattern(value, UUID_PATTERN);
const isDate = (value) => isString(value) && moment.utc(value, DATE_FORMAT, true).isValid();
const isTimestamp = (value) =>
  matchesPattern(value, TIMESTAMP_PATTERN) && !Number.isNaN(Date.parse(value));

function parseLine(value, maxLength) {
  return (isString(value) && truncateCharacters(toSingleLine(value), maxLength)) || null;
}

function parseEventFields({ title, dueDate, time, note, childName, childColor }) {
  const fields = {
    title: parseLine(title, MAX_TITLE_LENGTH),
    dueDate,
    time: matchesPattern(time, TIME_PATTERN) ? time : null,
    note: isString(note) ? truncateCharacters(note.replaceAll('\0', ''), MAX_NOTE_LENGTH) : '',
    childName: parseLine(childName, MAX_CHILD_NAME_LENGTH),
    childColor: CHILD_COLORS.includes(childColor) ? childColor : null,
  };
  return fields.title && isDate(dueDate) ? fields : null;
}

function parseSupplyFields({ eventId, label, checked, order, checkedAt }) {
  const fields = {
    eventId,
    label: parseLine(label, MAX_SUPPLY_LABEL_LENGTH),
    checked: checked === true,
    order: Number.isInteger(order) && order >= 0 && order <= MAX_ORDER ? order : 0,
    checkedAt: isTimestamp(checkedAt) ? checkedAt : null,
  };
  return fields.label && isUuid(eventId) ? fields : null;
}

const FIELD_PARSERS = new Map([
  ['event', parseEventFields],
  ['supply', parseSupplyFields],
]);

/**
 * Returns a pulled change with known fields only, within the app's limits, or null if a required
 * value is invalid. With iCloud, no server has validated what the other phone wrote.
 */
export function parseChange({ type, id, updatedAt, revisionId, deletedAt, fields }) {
  const parseFields = FIELD_PARSERS.get(type);
  if (!parseFields || !isUuid(id) || !isUuid(revisionId) || !isTimestamp(updatedAt)) return null;
  const version = { type, id, updatedAt, revisionId };
  if (isTimestamp(deletedAt)) return { ...version, deletedAt, fields: null };
  const parsedFields = fields && parseFields(fields);
  return parsedFields ? { ...version, deletedAt: null, fields: parsedFields } : null;
}
