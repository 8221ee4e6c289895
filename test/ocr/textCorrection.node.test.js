import { cleanText } from '../../dev/ocr/recognition/cleanText';
import { mergeReadings } from '../../dev/ocr/recognition/vote';

test('a vote removes slips that differ between readings', () => {
  const readings = ['水筒、お人弁当', '水箇、お弁当', '水筒、弁当'].map((text) => ({
    text,
    confidence: 85,
  }));
  expect(mergeReadings(readings).text).toBe('水筒、お弁当');
});

test.each([
  ['1 2月3 0日 (木)', '12月30日(木)'],
  ['十こ月ニ十日', '十二月二十日'],
  ['新体カテスト', '新体力テスト'],
])('cleanText corrects "%s"', (text, expected) => {
  expect(cleanText(text, 'jpn')).toBe(expected);
});

test.each(['5/20 9時集合', '3 5月12日', '健康カード', 'バザー日程'])(
  'cleanText keeps "%s"',
  (text) => {
    expect(cleanText(text, 'jpn')).toBe(text);
  },
);
