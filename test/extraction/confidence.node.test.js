import { LOW_CONFIDENCE_THRESHOLD } from '../../src/constants/limits';
import { extractFromText } from './support/summarize';

describe('confidence', () => {
  test.each([
    ['20日 遠足', 'monthGuessed'],
    ['5月20日(金) 遠足', 'weekdayMismatch'],
    ['6/7 Concert', 'ambiguousDateOrder'],
    ['5月6日 遠足', 'pastDate'],
    ['12月20日 遠足', 'farFutureDate'],
    ['日時 5月20日', 'titleMissing'],
  ])('is low for %s, with the warning %s', (text, expectedWarning) => {
    const [{ warning, confidence }] = extractFromText(text);
    expect(warning).toBe(expectedWarning);
    expect(confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  test.each([
    '5月20日 遠足',
    '20日(木) 遠足',
    '6月の予定\n20日 遠足',
    '2027年12月20日 遠足',
    '5月10日 遠足',
  ])('is high for %j', (text) => {
    const [{ warning, confidence }] = extractFromText(text);
    expect(warning).toBeNull();
    expect(confidence).toBeGreaterThanOrEqual(LOW_CONFIDENCE_THRESHOLD);
  });

  test('keeps the printed day when its weekday contradicts it', () => {
    expect(extractFromText('6月の予定\n4日(木) 遠足')[0].dueDate).toBe('2027-06-04');
  });
});
