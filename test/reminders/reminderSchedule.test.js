/** @timeZone Asia/Tokyo */
import { i18n } from '../../src/i18n';
import { buildReminderSchedule } from '../../src/reminders/buildReminderSchedule';
import settingsSlice from '../../src/state/slices/settingsSlice';
import { addDays } from '../../src/utils/dates';
import { createEventEntry } from '../support/createEventEntry';

const TRIP = {
  child: { name: 'Haruto' },
  supplies: ['Hat', 'Lunch box', 'Snacks'],
  checkedCount: 1,
};

function buildSchedule(
  events,
  { now = '2027-05-19T12:00:00+09:00', settings, language = 'en' } = {},
) {
  return buildReminderSchedule(events.map(createEventEntry), {
    settings: { ...settingsSlice.getInitialState(), ...settings },
    now: new Date(now),
    t: i18n.getFixedT(language),
  });
}
const getIds = (schedule) => schedule.map((reminder) => reminder.id);
const getTimes = (schedule) => schedule.map((reminder) => reminder.triggerAt);
const toIso = (...timestamps) => timestamps.map((timestamp) => new Date(timestamp).toISOString());

afterEach(() => globalThis.setTimeZone('Asia/Tokyo'));

describe('content', () => {
  test('names the child, the event and the unchecked supplies', () => {
    expect(buildSchedule([TRIP])).toMatchObject([
      {
        eventId: 'trip',
        title: 'Tomorrow: Field trip (Haruto)',
        body: 'Still to pack: Lunch box, Snacks',
      },
      {
        eventId: 'trip',
        title: 'Today: Field trip (Haruto)',
        body: 'Still to pack: Lunch box, Snacks',
      },
    ]);
  });

  test('is written in Japanese', () => {
    const event = { title: '春の遠足', child: { name: 'はると' }, supplies: ['お弁当', 'おやつ'] };
    expect(buildSchedule([event], { language: 'ja' })[0]).toMatchObject({
      title: 'あした：春の遠足（はると）',
      body: '残りの持ち物：お弁当、おやつ',
    });
  });

  test('includes the time of the event', () => {
    expect(buildSchedule([{ supplies: ['Hat'], time: '08:15' }])[0].body).toBe(
      'Still to pack: Hat\nAt 8:15',
    );
  });

  test('keeps translation syntax in user text as it is', () => {
    const event = { title: '$t(common.save) {{day}} <b>&' };
    expect(buildSchedule([event])[0].title).toBe(`Today: ${event.title}`);
  });
});

describe('selection', () => {
  test('has no reminder when every supply is checked', () => {
    expect(buildSchedule([{ ...TRIP, checkedCount: 3 }])).toEqual([]);
  });

  test('has only the morning reminder for an event without supplies', () => {
    expect(getIds(buildSchedule([{}]))).toEqual(['morning:trip']);
  });

  test.each([
    ['isMorningReminderEnabled', 'evening:trip'],
    ['isEveningReminderEnabled', 'morning:trip'],
  ])('with %s off, has only %s', (setting, expectedId) => {
    expect(getIds(buildSchedule([TRIP], { settings: { [setting]: false } }))).toEqual([expectedId]);
  });

  test.each([
    ['2027-05-19T19:59:59+09:00', ['evening:trip', 'morning:trip']],
    ['2027-05-19T20:00:00+09:00', ['morning:trip']],
    ['2027-05-20T07:00:01+09:00', []],
  ])('skips the times already past at %s', (now, expectedIds) => {
    expect(getIds(buildSchedule([TRIP], { now }))).toEqual(expectedIds);
  });

  test('keeps the earliest 60 reminders of 100 events', () => {
    const events = Array.from({ length: 100 }, (_, index) => ({
      ...TRIP,
      id: `${index}`,
      dueDate: addDays('2027-05-20', index),
    }));
    const expectedIds = events.slice(0, 30).flatMap(({ id }) => [`evening:${id}`, `morning:${id}`]);
    expect(getIds(buildSchedule(events))).toEqual(expectedIds);
  });
});

describe('times', () => {
  test('default to 20:00 on the day before and 07:00 on the due day', () => {
    expect(getTimes(buildSchedule([TRIP]))).toEqual(
      toIso('2027-05-19T20:00+09:00', '2027-05-20T07:00+09:00'),
    );
  });

  test('follow the settings', () => {
    const settings = { reminderTime: '00:00', eveningReminderTime: '23:59' };
    expect(getTimes(buildSchedule([TRIP], { settings }))).toEqual(
      toIso('2027-05-19T23:59+09:00', '2027-05-20T00:00+09:00'),
    );
  });

  test.each([
    ['America/Los_Angeles', '2027-05-20', '2027-05-19T20:00-07:00', '2027-05-20T07:00-07:00'],
    ['Pacific/Auckland', '2028-01-01', '2027-12-31T20:00+13:00', '2028-01-01T07:00+13:00'],
    // Daylight saving time ends, then starts, between the two reminders.
    ['America/New_York', '2027-11-07', '2027-11-06T20:00-04:00', '2027-11-07T07:00-05:00'],
    ['Europe/London', '2028-03-26', '2028-03-25T20:00+00:00', '2028-03-26T07:00+01:00'],
  ])('are local in %s for %s', (timeZone, dueDate, ...expectedTimes) => {
    globalThis.setTimeZone(timeZone);
    expect(getTimes(buildSchedule([{ ...TRIP, dueDate }]))).toEqual(toIso(...expectedTimes));
  });

  test('move an hour later when daylight saving time skips them', () => {
    globalThis.setTimeZone('America/New_York');
    const schedule = buildSchedule([{ dueDate: '2028-03-12' }], {
      settings: { reminderTime: '02:30' },
    });
    expect(getTimes(schedule)).toEqual(toIso('2028-03-12T03:30-04:00'));
  });
});
