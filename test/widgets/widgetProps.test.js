/** @timeZone America/New_York */
import { buildWidgetProps } from '../../src/widgets/buildWidgetProps';
import { TIMELINE_DAY_COUNT, buildTimeline } from '../../src/widgets/ios/buildTimeline';
import { SAMPLE_EVENTS, TODAY, createSnapshot } from './sampleSnapshot';

const PACKED_TODAY = {
  id: 'library',
  title: 'Library day',
  dueDate: TODAY,
  supplies: ['Book'],
  checkedCount: 1,
};
const NOW = new Date('2027-05-19T19:30:00-04:00');
const getItems = (events, today = TODAY) => buildWidgetProps(createSnapshot(events), today).items;

describe('props', () => {
  test('skip an event of today that is all packed', () => {
    expect(getItems([PACKED_TODAY, ...SAMPLE_EVENTS])[0].title).toBe('Field trip');
  });

  test('keep a packed event of today when nothing follows it', () => {
    expect(getItems([PACKED_TODAY])).toMatchObject([{ title: 'Library day', badge: 'All packed' }]);
  });

  test('never call an event without supplies packed', () => {
    expect(getItems([{}])).toMatchObject([
      { badge: '', summary: 'No supplies', isAllPacked: false },
    ]);
  });

  test('reach the sixth event once earlier ones have passed', () => {
    expect(getItems(SAMPLE_EVENTS, '2027-05-28')).toMatchObject([{ title: 'Summer festival' }]);
  });

  test.each([
    ['2027-05-31', { month: '', weekday: 'Mon' }],
    ['2027-06-03', { month: '', weekday: 'Thu' }],
    ['2027-06-04', { month: 'Jun', weekday: '' }],
  ])(
    'name the month only of a later month that is a week or more away: %s',
    (dueDate, expected) => {
      expect(getItems([{ dueDate }], '2027-05-28')[0]).toMatchObject(expected);
    },
  );
});

describe('the iOS timeline', () => {
  test('counts down at each midnight and ends with the empty state', () => {
    const timeline = buildTimeline(createSnapshot([{ dueDate: '2027-05-21' }]), NOW);
    expect(timeline.map(({ props }) => props.items[0]?.relativeDay ?? props.message)).toEqual([
      'In 2 days',
      'Tomorrow',
      'Today',
      'No upcoming items',
    ]);
  });

  test('stays on local midnight when daylight saving time ends', () => {
    const timestamps = [
      '2027-11-06T12:00-04:00',
      '2027-11-07T00:00-04:00',
      '2027-11-08T00:00-05:00',
    ];
    const timeline = buildTimeline(
      createSnapshot([{ dueDate: '2027-11-07' }]),
      new Date(timestamps[0]),
    );
    expect(timeline.map(({ date }) => date)).toEqual(
      timestamps.map((timestamp) => new Date(timestamp)),
    );
  });

  test('ends by asking to open the app when events outlast it', () => {
    const timeline = buildTimeline(createSnapshot(), NOW);
    expect(timeline).toHaveLength(TIMELINE_DAY_COUNT + 1);
    expect(timeline.at(-1).props).toMatchObject({ items: [], message: 'Open Motta' });
  });

  test('holds no value that UserDefaults cannot store', () => {
    const listValues = (value) =>
      value && typeof value === 'object' ? Object.values(value).flatMap(listValues) : [value];
    const values = buildTimeline(createSnapshot(), NOW).flatMap(({ props }) => listValues(props));
    expect(new Set(values.map((value) => typeof value))).toEqual(
      new Set(['string', 'number', 'boolean']),
    );
  });
});
