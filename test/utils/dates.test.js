import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalInstant,
  getMillisecondsUntilMidnight,
  getMonthWeeks,
  getNextMonth,
  getToday,
} from '../../src/utils/dates';

const HOUR_MS = 3_600_000;

afterEach(() => jest.useRealTimers());

describe.each([
  { timeZone: 'Asia/Tokyo', newYearInstant: '2027-12-31T15:00:00Z' },
  { timeZone: 'America/Los_Angeles', newYearInstant: '2028-01-01T08:00:00Z' },
])('in $timeZone', ({ timeZone, newYearInstant }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('today is still December 31 one millisecond before New Year', () => {
    jest.useFakeTimers({ now: Date.parse(newYearInstant) - 1 });
    expect(getToday()).toBe('2027-12-31');
  });

  test('a timestamp belongs to the local date', () => {
    expect(getLocalDate(newYearInstant)).toBe('2028-01-01');
  });

  test('a date and time resolve to the local instant', () => {
    expect(getLocalInstant('2028-01-01', '00:00')).toEqual(new Date(newYearInstant));
  });

  test.each([
    ['2027-03-14', '2027-03-15'],
    ['2027-11-07', '2027-11-08'],
    ['2027-05-31', '2027-06-01'],
    ['2027-12-31', '2028-01-01'],
    ['2028-02-28', '2028-02-29'],
  ])('the day after %s is %s', (date, expectedDate) => {
    expect(addDays(date, 1)).toBe(expectedDate);
  });

  test('days are counted whole across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  test('the month after January 31 is February', () => {
    expect(getNextMonth('2027-01-31')).toBe('2027-02');
  });

  test('a month grid holds every day once, under its weekday', () => {
    const weeks = getMonthWeeks('2027-03');
    expect(weeks[0].slice(0, 2)).toEqual([null, '2027-03-01']);
    expect(new Set(weeks.flat().filter(Boolean)).size).toBe(31);
  });
});

test.each([
  ['2027-03-14T00:00:00-08:00', 23],
  ['2027-11-07T00:00:00-07:00', 25],
])('the next midnight after %s is %i hours away in Los Angeles', (now, hourCount) => {
  setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: new Date(now) });
  expect(getMillisecondsUntilMidnight()).toBe(hourCount * HOUR_MS);
});
