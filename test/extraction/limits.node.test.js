import {
  MAX_CANDIDATE_COUNT,
  MAX_SUPPLY_COUNT,
  MAX_TITLE_LENGTH,
} from '../../src/constants/limits';
import {
  extractCandidates,
  InputTooLargeError,
  MAX_INPUT_CHARACTER_COUNT,
  MAX_INPUT_LINE_COUNT,
} from '../../src/extraction';
import { extractFromText, REFERENCE_DATE } from './support/summarize';

const extract = (recognition) => extractCandidates(recognition, { referenceDate: REFERENCE_DATE });
const juneRows = Array.from(
  { length: MAX_CANDIDATE_COUNT },
  (_, index) => `6月${index + 1}日 検診`,
);

describe('more than 30 events', () => {
  test('are counted as omitted', () => {
    const { candidates, omittedCount } = extract({
      text: [...juneRows, '7月1日 遠足', '7月2日 遠足'].join('\n'),
    });
    expect([candidates.length, omittedCount]).toEqual([MAX_CANDIDATE_COUNT, 2]);
  });

  test('lose past events first', () => {
    expect(extractFromText(['5月6日 遠足', ...juneRows].join('\n'))[0].dueDate).toBe('2027-06-01');
  });

  test('lose public holidays before school events', () => {
    const titles = extractFromText(
      [...juneRows.slice(1), '7月19日 海の日', '7月20日 終業式'].join('\n'),
    ).map(({ title }) => title);
    expect(titles.at(-1)).toBe('終業式');
    expect(titles).not.toContain('海の日');
  });
});

describe('field limits', () => {
  test('cut a long title', () => {
    expect(extractFromText(`5月20日 ${'遠'.repeat(80)}`)[0].title).toHaveLength(MAX_TITLE_LENGTH);
  });

  test('cut a long list of supplies', () => {
    const items = Array.from({ length: MAX_SUPPLY_COUNT + 1 }, (_, index) => `袋${index}`);
    expect(extractFromText(`5月20日 遠足 持ち物:${items.join('、')}`)[0].supplies).toHaveLength(
      MAX_SUPPLY_COUNT,
    );
  });
});

describe('input', () => {
  test.each([
    ['characters', 'あ', MAX_INPUT_CHARACTER_COUNT],
    ['lines', 'あ\n', MAX_INPUT_LINE_COUNT],
  ])('is accepted at the limit of %s and refused above it', (_unit, piece, limit) => {
    expect(extract({ text: piece.repeat(limit) }).candidates).toEqual([]);
    expect(() => extract({ text: piece.repeat(limit + 1) })).toThrow(InputTooLargeError);
  });

  test('of too many recognized lines is refused with a code', () => {
    const lines = Array(MAX_INPUT_LINE_COUNT + 1).fill({ text: 'あ' });
    expect(() => extract({ blocks: [{ lines }] })).toThrow(
      expect.objectContaining({ code: 'inputTooLarge' }),
    );
  });

  test.each([{}, { text: '' }, { text: '', blocks: [] }])(
    '%j gives no candidates',
    (recognition) => {
      expect(extract(recognition)).toEqual({ candidates: [], omittedCount: 0 });
    },
  );

  test('with an invalid reference date is refused', () => {
    expect(() => extractCandidates({ text: '' }, { referenceDate: '2027-02-30' })).toThrow(
      'referenceDate=2027-02-30',
    );
  });
});
