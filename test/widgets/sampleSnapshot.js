import { buildWidgetSnapshot } from '../../src/widgets/buildWidgetSnapshot';
import { createEventEntry } from '../support/createEventEntry';

export const TODAY = '2027-05-19';

const HARUTO = { name: 'Haruto', color: '#0894B8' };
const YUI = { name: 'Yui', color: '#E06510' };

export const SAMPLE_EVENTS = [
  {
    id: 'trip',
    title: 'Field trip',
    child: HARUTO,
    supplies: ['Hat', 'Lunch box', 'Snacks'],
    checkedCount: 1,
  },
  { id: 'mud', title: 'Mud play', child: YUI, supplies: ['Towel'] },
  { id: 'art', title: 'Art class', dueDate: '2027-05-21', child: HARUTO, supplies: ['Glue'] },
  { id: 'pta', title: 'PTA meeting', dueDate: '2027-05-26', time: '14:00' },
  { id: 'dentist', title: 'Dental check', dueDate: '2027-05-27', child: YUI },
  { id: 'festival', title: 'Summer festival', dueDate: '2027-07-20', supplies: ['Yukata'] },
];

/** `events` are described as for `createEventEntry`, in chronological order. */
export function createSnapshot(events = SAMPLE_EVENTS, language = 'en') {
  return buildWidgetSnapshot(events.map(createEventEntry), language);
}
