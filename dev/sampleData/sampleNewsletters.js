// Invented newsletters, dated around Wednesday, May 19, 2027. renderSamplePhotos.js draws them.
// A row is [date, title, details]. `dayOffset` counts from today to the day of the scan.

const GREETINGS = {
  ja: '新しいクラスにも慣れ、元気な声がひびいています。今月もご協力をお願いいたします。',
  en: 'The children have settled in well, and the playground is full of their voices. Thank you for your support.',
};
const CLOSINGS = {
  ja: ['お願い', '持ち物には、すべて名前を書いてください。'],
  en: ['A request', 'Please write your child’s name on every item.'],
};

export const SAMPLE_NEWSLETTERS = {
  gradeJune: {
    color: '#5B9BCB',
    ja: {
      title: '学年だより 6月号',
      sender: 'さくら小学校 2年',
      heading: 'これからの予定',
      rows: [
        ['5月29日(土)', '運動会', '持ち物：水筒、赤白帽'],
        ['6月4日(金)', '歯科検診', '持ち物：歯ブラシ、コップ'],
        ['6月9日(水)', '社会科見学', '9:00 持ち物：水筒、ぼうし'],
        ['6月14日(月)', 'プール開き', '持ち物：水着、水泳帽、タオル'],
        ['6月18日(金)', '集金しめきり', '持ち物：集金袋'],
      ],
    },
    en: {
      title: 'Grade 2 News: June',
      sender: 'Sakura Elementary',
      heading: 'Dates to remember',
      rows: [
        ['May 29', 'Sports day', 'Bring: water bottle, cap'],
        ['June 4', 'Dental check', 'Bring: toothbrush, cup'],
        ['June 9', 'Museum visit', '9:00 Bring: water bottle, hat'],
        ['June 14', 'Pool opens', 'Bring: swimsuit, cap, towel'],
        ['June 18', 'Fees due', 'Bring: envelope'],
      ],
    },
  },
  health: {
    color: '#E58BA8',
    dayOffset: -13,
    ja: {
      title: 'ほけんだより',
      sender: 'わかば保育園',
      heading: '検診のお知らせ',
      rows: [
        ['5月7日(金)', '尿検査', '持ち物：検査キット'],
        ['5月11日(火)', '内科検診', ''],
        ['5月27日(木)', '歯科検診', '持ち物：歯ブラシ'],
      ],
    },
    en: {
      title: 'Health News',
      sender: 'Wakaba Nursery',
      heading: 'Check-ups',
      rows: [
        ['May 7', 'Test kit due', 'Bring: test kit'],
        ['May 11', 'Health check', ''],
        ['May 27', 'Dental check', 'Bring: toothbrush'],
      ],
    },
  },
  nursery: {
    color: '#E9A23B',
    dayOffset: -19,
    ja: {
      title: 'ひまわり組だより',
      sender: 'わかば保育園',
      heading: '5月の行事',
      rows: [
        ['5月13日(木)', 'お誕生日会', ''],
        ['5月19日(水)', '絵本の日', '持ち物：絵本、手さげ'],
        ['5月20日(木)', 'どろんこ遊び', '持ち物：着替え、タオル'],
        ['5月25日(火)', 'お弁当の日', '持ち物：お弁当、おはし'],
      ],
    },
    en: {
      title: 'Sunflower Class News',
      sender: 'Wakaba Nursery',
      heading: 'Coming up',
      rows: [
        ['May 13', 'Birthday party', ''],
        ['May 19', 'Library day', 'Bring: picture book, book bag'],
        ['May 20', 'Mud play', 'Bring: spare clothes, towel'],
        ['May 25', 'Lunch box day', 'Bring: lunch box, chopsticks'],
      ],
    },
  },
  gradeMay: {
    color: '#6DB387',
    dayOffset: -21,
    ja: {
      title: '学年だより 5月号',
      sender: 'さくら小学校 2年',
      heading: '5月の予定',
      rows: [
        ['5月6日(木)', '身体測定', '持ち物：体操服'],
        ['5月15日(土)', '学校公開', '9:30'],
        ['5月20日(木)', '春の遠足', '8:15 持ち物：水筒、お弁当'],
        ['5月21日(金)', '図工', '持ち物：空き箱、のり'],
        ['5月29日(土)', '運動会', '8:45 持ち物：水筒、赤白帽'],
      ],
    },
    en: {
      title: 'Grade 2 News: May',
      sender: 'Sakura Elementary',
      heading: 'Dates to remember',
      rows: [
        ['May 6', 'Height and weight', 'Bring: PE kit'],
        ['May 15', 'Open day', '9:30'],
        ['May 20', 'Spring field trip', '8:15 Bring: lunch box, hat'],
        ['May 21', 'Art class', 'Bring: empty boxes, glue'],
        ['May 29', 'Sports day', '8:45 Bring: water bottle, cap'],
      ],
    },
  },
};

/** Returns everything that is printed on a sample's page. */
export function getSamplePage(name, language) {
  const { color, [language]: page } = SAMPLE_NEWSLETTERS[name];
  return { ...page, color, greeting: GREETINGS[language], closing: CLOSINGS[language] };
}
