import { addDays } from '../../src/utils/dates';

const CHILD_NAMES = { ja: ['はると', 'ゆい'], en: ['Haruto', 'Yui'] };

// `dayOffset` counts from today. Each language has [title, ...supplies].
const EVENTS = [
  {
    dayOffset: -13,
    childIndex: 0,
    checkedCount: 1,
    ja: ['身体測定', '体操服'],
    en: ['Height and weight', 'PE kit'],
  },
  {
    dayOffset: -12,
    childIndex: 1,
    checkedCount: 1,
    ja: ['尿検査', '検査キット'],
    en: ['Test kit due', 'Test kit'],
  },
  { dayOffset: -8, childIndex: 1, ja: ['内科検診'], en: ['Health check'] },
  { dayOffset: -6, childIndex: 1, ja: ['お誕生日会'], en: ['Birthday party'] },
  { dayOffset: -4, childIndex: 0, time: '09:30', ja: ['学校公開'], en: ['Open day'] },
  {
    dayOffset: -2,
    childIndex: 0,
    checkedCount: 1,
    ja: ['体力テスト', '体操服'],
    en: ['Fitness test', 'PE kit'],
  },
  {
    dayOffset: 0,
    childIndex: 1,
    checkedCount: 2,
    ja: ['絵本の日', '絵本', '手さげ'],
    en: ['Library day', 'Picture book', 'Book bag'],
  },
  {
    dayOffset: 1,
    childIndex: 0,
    time: '08:15',
    checkedCount: 3,
    note: { ja: '雨の日は翌週に延期。', en: 'Moves to next week if it rains.' },
    ja: ['春の遠足', '水筒', 'ぼうし', 'レジャーシート', 'お弁当', 'おやつ'],
    en: ['Spring field trip', 'Water bottle', 'Hat', 'Picnic mat', 'Lunch box', 'Snacks'],
  },
  {
    dayOffset: 1,
    childIndex: 1,
    checkedCount: 1,
    ja: ['どろんこ遊び', '着替え', 'タオル'],
    en: ['Mud play', 'Spare clothes', 'Towel'],
  },
  {
    dayOffset: 2,
    childIndex: 0,
    ja: ['図工', '空き箱', 'のり'],
    en: ['Art class', 'Empty boxes', 'Glue'],
  },
  {
    dayOffset: 6,
    childIndex: 1,
    ja: ['お弁当の日', 'お弁当', 'おはし'],
    en: ['Lunch box day', 'Lunch box', 'Chopsticks'],
  },
  { dayOffset: 7, time: '14:00', ja: ['PTA総会'], en: ['PTA meeting'] },
  { dayOffset: 8, childIndex: 1, ja: ['歯科検診', '歯ブラシ'], en: ['Dental check', 'Toothbrush'] },
  {
    dayOffset: 10,
    childIndex: 0,
    time: '08:45',
    ja: ['運動会', '水筒', '赤白帽'],
    en: ['Sports day', 'Water bottle', 'Cap'],
  },
  { dayOffset: 12, childIndex: 0, ja: ['振替休業日'], en: ['No school'] },
  {
    dayOffset: 20,
    childIndex: 0,
    time: '09:00',
    ja: ['町たんけん', '水筒', 'ぼうし', 'ボード'],
    en: ['Town walk', 'Water bottle', 'Hat', 'Clipboard'],
  },
  {
    dayOffset: 24,
    childIndex: 0,
    time: '10:30',
    ja: ['授業参観', '上ばき'],
    en: ['Open class', 'Indoor shoes'],
  },
  { dayOffset: 62, childIndex: 1, ja: ['夏まつり', 'ゆかた'], en: ['Summer festival', 'Yukata'] },
];

/** Returns the sample family in the form that `seedRecords` takes. */
export function createSampleFamily(language, today) {
  const children = CHILD_NAMES[language];
  const events = EVENTS.map((event) => {
    const [title, ...supplies] = event[language];
    return {
      title,
      supplies,
      dueDate: addDays(today, event.dayOffset),
      time: event.time ?? null,
      note: event.note?.[language] ?? '',
      child: children[event.childIndex],
      checkedCount: event.checkedCount,
    };
  });
  return { children, events };
}
