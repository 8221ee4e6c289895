import fc from 'fast-check';
import moment from 'moment';

import { loadCases } from '../../benchmarks/extraction/loadCases';
import { rotatePage, transformPage } from '../../benchmarks/extraction/transformPage';
import {
  LOW_CONFIDENCE_THRESHOLD,
  MAX_CANDIDATE_COUNT,
  MAX_SUPPLY_COUNT,
  MAX_SUPPLY_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/constants/limits';
import {
  extractCandidates,
  getRecognizedText,
  MAX_INPUT_CHARACTER_COUNT,
  MAX_INPUT_LINE_COUNT,
} from '../../src/extraction';
import { countCharacters } from '../../src/utils/text';
import { formatCandidate, REFERENCE_DATE } from './support/summarize';

const SETTINGS = { seed: 20270520, numRuns: 500 };
const FRAGMENTS = [
  ...'5月20日 12日(月) 2月30日 6/7 31/12/99 令和元年 R9. 1 7 28 30 31 月 火 水 木 日 ~ ・ 、 。 ( ) 「 」 : ※ ① 記'.split(
    ' ',
  ),
  ...'遠足 持ち物： 日時 予備日 6月の予定 来週の予定 水筒 を持たせてください までに 明日 9:30 午後2時 集合 🎒 行事 曜'.split(
    ' ',
  ),
  ...[
    'May 20',
    'Friday',
    '3rd',
    'JUNE',
    'Bring:',
    'will need',
    'a hat and',
    'by',
    'Week of',
    '2pm',
    '. ',
    ' - ',
  ],
  ...[' ', '\t', '\n', '\n', '\n', '|', '\uE001', '\uD83C'],
];

const pageText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 60, size: 'max' })
  .map((parts) => parts.join(''));
const lineText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 3 })
  .map((parts) => parts.join(''));
// Coordinates on a coarse grid, so that lines often form rows and columns.
const gridFrame = fc.record({
  left: fc.nat(7).map((column) => 150 * column),
  top: fc.nat(9).map((row) => 50 * row),
  width: fc.constantFrom(0, 30, 120, 600),
  height: fc.constantFrom(15, 30, 30, 30, 300),
});
const point = fc.record({
  x: fc.double({ min: -1e6, max: 1e6 }),
  y: fc.double({ min: -1e6, max: 1e6 }),
});
const line = fc.oneof(
  { weight: 30, arbitrary: fc.record({ text: lineText, frame: gridFrame }) },
  {
    weight: 1,
    arbitrary: fc.record(
      { text: fc.string(), frame: gridFrame, cornerPoints: fc.array(point, { maxLength: 4 }) },
      { requiredKeys: ['text'] },
    ),
  },
);
const anyRecognition = fc.oneof(
  fc.record({ text: fc.oneof(pageText, fc.string({ unit: 'binary' })) }),
  fc.array(line, { maxLength: 60, size: 'max' }).map((lines) => ({ blocks: [{ lines }] })),
);

function expectValidCandidate({ dueDate, title, supplies, time, confidence, warning }) {
  expect(moment(dueDate, 'YYYY-MM-DD', true).isValid()).toBe(true);
  expect(title).toMatch(/^[^\s\uE001](?:[^\t\n\uE001]*[^\s\uE001])?$/);
  expect(countCharacters(title)).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
  expect(supplies.length).toBeLessThanOrEqual(MAX_SUPPLY_COUNT);
  for (const label of supplies) {
    expect(label).toMatch(/^[^\t\n\uE001]+$/);
    expect(countCharacters(label)).toBeLessThanOrEqual(MAX_SUPPLY_LABEL_LENGTH);
  }
  expect(time ?? '00:00').toMatch(/^(?:[01]\d|2[0-3]):[0-5]\d$/);
  expect(confidence < LOW_CONFIDENCE_THRESHOLD).toBe(warning !== null);
}

describe('any input', () => {
  test('gives sorted candidates within every field limit', () => {
    const property = fc.property(anyRecognition, (recognition) => {
      const { candidates } = extractCandidates(recognition, { referenceDate: REFERENCE_DATE });
      const dueDates = candidates.map(({ dueDate }) => dueDate);
      expect(dueDates).toEqual([...dueDates].sort());
      expect(candidates.length).toBeLessThanOrEqual(MAX_CANDIDATE_COUNT);
      candidates.forEach(expectValidCandidate);
    });
    fc.assert(property, { ...SETTINGS, numRuns: 3000 });
  });

  test('gives recognized text', () => {
    fc.assert(
      fc.property(
        anyRecognition,
        (recognition) => typeof getRecognizedText(recognition) === 'string',
      ),
      SETTINGS,
    );
  });

  // Backtracking in a pattern, or a quadratic pass over the page, would run into Jest's timeout.
  test('finishes when it repeats one piece up to the size limit', () => {
    const piece = fc
      .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
      .map((parts) => parts.join(''));
    const property = fc.property(piece, (text) => {
      const count = Math.min(
        MAX_INPUT_CHARACTER_COUNT / text.length,
        MAX_INPUT_LINE_COUNT / text.split('\n').length,
      );
      const { candidates } = extractCandidates(
        { text: text.repeat(count) },
        { referenceDate: REFERENCE_DATE },
      );
      expect(candidates.length).toBeLessThanOrEqual(MAX_CANDIDATE_COUNT);
    });
    fc.assert(property, { ...SETTINGS, numRuns: 40 });
  });
});

describe('the result for a page', () => {
  const page = fc.constantFrom(...loadCases('base'));

  function expectSameResult({ recognition, referenceDate }, changedRecognition) {
    const [actual, expected] = [changedRecognition, recognition].map((input) =>
      extractCandidates(input, { referenceDate }).candidates.map(formatCandidate),
    );
    expect(actual).toEqual(expected);
  }

  test('does not depend on the order of its blocks', () => {
    const shuffledPage = page.chain((testCase) => {
      const { blocks } = testCase.recognition;
      return fc.tuple(
        fc.constant(testCase),
        fc.shuffledSubarray(blocks, { minLength: blocks.length }),
      );
    });
    fc.assert(
      fc.property(shuffledPage, ([testCase, blocks]) => expectSameResult(testCase, { blocks })),
      SETTINGS,
    );
  });

  test('does not depend on its scale', () => {
    const property = fc.property(
      page,
      fc.double({ min: 0.2, max: 5, noNaN: true }),
      (testCase, scale) =>
        expectSameResult(
          testCase,
          transformPage(testCase.recognition, ({ x, y }) => ({ x: x * scale, y: y * scale })),
        ),
    );
    fc.assert(property, SETTINGS);
  });

  test('does not depend on a small rotation', () => {
    const property = fc.property(
      page,
      fc.integer({ min: -80, max: 80 }),
      (testCase, tenthsOfDegree) =>
        expectSameResult(testCase, rotatePage(testCase.recognition, tenthsOfDegree / 10)),
    );
    fc.assert(property, SETTINGS);
  });
});
