import { loadCases } from '../../benchmarks/extraction/loadCases';
import { rotatePage, transformPage } from '../../benchmarks/extraction/transformPage';
import { extractCandidates, getRecognizedText } from '../../src/extraction';
import { createPage, layOutTable } from './support/createPage';
import { formatCandidate, REFERENCE_DATE, summarizeText } from './support/summarize';

function extract(recognition, referenceDate = REFERENCE_DATE) {
  return extractCandidates(recognition, { referenceDate }).candidates;
}

const summarizeLines = (lines) => extract(createPage(lines)).map(formatCandidate).join('; ');
const JUNE_HEADING = ['6月の予定', 0, 0];

describe('a table of rows', () => {
  const lines = [
    JUNE_HEADING,
    ...layOutTable(
      [
        ['日', '曜', '行事', '下校', '持ち物'],
        ['1', '火', '検診', '14:40', '体操服'],
        ['2', '水', '', '13:30', ''],
        ['3', '木', '遠足', '14:40', '水筒、帽子'],
      ],
      [0, 80, 160, 400, 560],
      60,
    ),
  ];
  const expected = '06-01 検診 [体操服]; 06-03 遠足 [水筒, 帽子]';

  test('gives each day its title and supplies, and ignores dismissal times', () => {
    expect(summarizeLines(lines)).toBe(expected);
  });

  test('recovers a day whose number OCR missed', () => {
    const moreRows = layOutTable(
      [
        ['', '金', '参観'],
        ['5', '土', ''],
      ],
      [0, 80, 160],
      300,
    );
    expect(summarizeLines([...lines, ...moreRows])).toBe(`${expected}; 06-04 参観`);
  });

  test('points each candidate at its date, title and supplies', () => {
    expect(extract(createPage(lines))[1].sourceFrame).toEqual({
      left: 0,
      top: 240,
      width: 710,
      height: 30,
    });
  });

  test('becomes one line of recognized text for each row', () => {
    expect(getRecognizedText(createPage([...lines].reverse())).split('\n')).toEqual([
      '6月の予定',
      '日 曜 行事 下校 持ち物',
      '1 火 検診 14:40 体操服',
      '2 水 13:30',
      '3 木 遠足 14:40 水筒、帽子',
    ]);
  });

  test('is kept apart from the table beside it', () => {
    const rows = [
      ['1', '火', '検診', '16', '水', ''],
      ['2', '水', '', '17', '木', '遠足'],
      ['3', '木', '朝会', '18', '金', '参観'],
    ];
    expect(
      summarizeLines([JUNE_HEADING, ...layOutTable(rows, [0, 80, 160, 500, 580, 660], 60)]),
    ).toBe('06-01 検診; 06-03 朝会; 06-17 遠足; 06-18 参観');
  });
});

describe('a table of day columns', () => {
  const lefts = [0, 200, 400, 600, 800, 1000, 1200];

  test('is read as a month grid', () => {
    const rows = [
      [...'日月火水木金土'],
      ['', '', '1', '2', '3', '4', '5'],
      ['', '', '', '検診'],
      ['6', '7', '8', '', '10', '11', '12'],
      ['', '', '', '遠足'],
    ];
    expect(summarizeLines([JUNE_HEADING, ...layOutTable(rows, lefts, 60)])).toBe(
      '06-02 検診; 06-09 遠足',
    );
  });

  test('is read as a timetable with a supplies row', () => {
    const rows = [
      ['', '5/17', '5/18', '5/19', '5/20'],
      ['行事', '', '検診', '', '遠足'],
      ['1時間目', '国語', '算数', '国語', '体育'],
      ['持ち物', '', '体操服', '', '水筒'],
    ];
    expect(summarizeLines(layOutTable(rows, lefts, 60))).toBe(
      '05-18 検診 [体操服]; 05-20 遠足 [水筒]',
    );
  });

  test('takes its dates from the heading when it prints only weekdays', () => {
    const rows = [
      ['', 'Monday', 'Tuesday', 'Wednesday', 'Thursday'],
      ['Events', '', 'Concert', '', ''],
      ['Bring', '', 'Recorder', '', ''],
    ];
    expect(summarizeLines([['Week of May 17', 0, 0], ...layOutTable(rows, lefts, 60)])).toBe(
      '05-18 Concert [Recorder]',
    );
  });
});

describe('running text', () => {
  test('is not joined across the gap between two columns', () => {
    const lines = [
      ['みどり公園への遠足は、5月', 0, 0],
      ['20日(木)に行います。', 0, 40],
      ['歯科検診は、6月3日(木)に', 500, 0],
      ['行います。', 500, 40],
    ];
    expect(summarizeLines(lines)).toBe('05-20 遠足; 06-03 歯科検診');
  });

  test('leaves out furigana', () => {
    const page = createPage([
      ['えんそく', 135, 0, 14],
      ['5月20日 遠足', 0, 16],
    ]);
    expect(getRecognizedText(page)).toBe('5月20日 遠足');
  });
});

describe('a photographed page', () => {
  const { recognition, referenceDate } = loadCases('base').find(
    ({ name }) => name === 'ja-monthly-table-june',
  );
  const summarize = (input) => extract(input, referenceDate).map(formatCandidate);
  const dropCornerPoints = ({ lines }) => ({
    lines: lines.map(({ text, frame }) => ({ text, frame })),
  });

  test.each([
    ['lies sideways', rotatePage(recognition, 90)],
    [
      'narrows toward its far edge',
      transformPage(recognition, ({ x, y }) => ({
        x: x / (1 + y / 12000),
        y: y / (1 + y / 12000),
      })),
    ],
    ['is skewed and has no corner points', { blocks: recognition.blocks.map(dropCornerPoints) }],
  ])('reads the same when it %s', (_description, changedRecognition) => {
    expect(summarize(changedRecognition)).toEqual(summarize(recognition));
  });
});

describe('a table without frames', () => {
  test.each([
    ['tabs', '日付\t行事\t下校\n6/1\t検診\t14:40\n6/3\t遠足\t15:30\n6/4\t参観\t'],
    ['bars', '| 日付 | 行事 |\n|---|---|\n| 6/1 | 検診 |\n| 6/3 | 遠足 |\n| 6/4 | 参観 |'],
    ['days across', '\t6/1\t6/3\t6/4\n行事\t検診\t遠足\t参観'],
    ['one cell a line', '6月の予定\n1\n火\n検診\n2\n水\n3\n木\n遠足\n4\n金\n参観'],
    ['one column after another', '6月1日\n6月3日\n6月4日\n検診\n遠足\n参観'],
    ['a column of months', '6月\n6月\n6月\n1日 検診\n3日 遠足\n4日 参観'],
    ['all rows on one line', '6月の予定\n1日(火)検診3日(木)遠足 4日(金)参観(全学年の保護者が対象)'],
  ])('is read with %s', (_description, text) => {
    expect(summarizeText(text)).toBe('06-01 検診; 06-03 遠足; 06-04 参観');
  });
});

describe('a small table', () => {
  test('of two rows keeps each day with its weekday and title', () => {
    const rows = [
      ['1', '火', '始業式'],
      ['4', '金', '遠足'],
    ];
    expect(summarizeLines([JUNE_HEADING, ...layOutTable(rows, [0, 100, 200], 60)])).toBe(
      '06-01 始業式; 06-04 遠足',
    );
  });

  test('of event names and supplies gives each event its own row', () => {
    const rows = [
      ['遠足', '水筒、帽子'],
      ['調理実習', 'エプロン、三角巾'],
    ];
    const schedule = [
      ['6月1日 遠足', 0, 0],
      ['6月4日 調理実習', 0, 60],
      ['持ち物', 0, 300, 40],
    ];
    expect(summarizeLines([...schedule, ...layOutTable(rows, [0, 500], 400)])).toBe(
      '06-01 遠足 [水筒, 帽子]; 06-04 調理実習 [エプロン, 三角巾]',
    );
  });
});
