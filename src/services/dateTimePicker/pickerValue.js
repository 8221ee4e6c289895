import moment from 'moment';
import { DATE_FORMAT, TIME_FORMAT } from '../../utils/dates';

const VALUE_FORMATS = { date: DATE_FORMAT, time: TIME_FORMAT };

/** The native pickers take a `Date` in the device's time zone. */
export function parsePickerValue(mode, value) {
  return moment(value, VALUE_FORMATS[mode]).toDate();
}

export function formatPickerValue(mode, instant) {
  return moment(instant).format(VALUE_FORMATS[mode]);
}
