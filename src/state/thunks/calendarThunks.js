import { getNextMonth } from '../../utils/dates';
import { selectMonthEntries } from '../selectors/calendarSelectors';
import { selectToday } from '../slices/appSlice';
import { dateSelected } from '../slices/calendarSlice';

/** Shows next month with its first event's day selected, or else its first day. */
export const showNextMonth = () => (dispatch, getState) => {
  const month = getNextMonth(selectToday(getState()));
  const days = [...selectMonthEntries(getState(), month)];
  const [date] = days.find(([, entries]) => entries.length > 0) ?? days[0];
  dispatch(dateSelected(date));
};
