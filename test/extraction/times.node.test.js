import { extractFromText } from './support/summarize';

const getTime = (text) => extractFromText(text)[0].time;

describe('the time of an event', () => {
  test.each([
    ['９：３０～', '09:30'],
    ['午前9時半から', '09:30'],
    ['午後1時15分', '13:15'],
    ['午後一時十五分', '13:15'],
    ['13時~15時', '13:00'],
    ['2時から', '14:00'],
    ['正午', '12:00'],
    ['PM1:30', '13:30'],
    ['午後0時30分', '12:30'],
    ['6:50集合', '06:50'],
    ['受付 9:10 集合 9:20 解散 11:45', '09:20'],
    ['9:10受付 9:30開演', '09:30'],
    ['\n時間 10:00~11:30', '10:00'],
    ['\n8時10分までに登校してください。', '08:10'],
  ])('is read in Japanese from %j', (text, expected) => {
    expect(getTime(`5月20日(木) 遠足 ${text}`)).toBe(expected);
  });

  test.each([
    ['8.40am', '08:40'],
    ['2.15 pm', '14:15'],
    ['at 6 p.m.', '18:00'],
    ['5:30-7 pm', '17:30'],
    ['11-1pm', '11:00'],
    ['9–11.30am', '09:00'],
    ['@ 2:00', '14:00'],
    ['12 noon', '12:00'],
    ['at 2.30', '14:30'],
    ['\nDoors open at 6pm and the show starts at 6:30pm.', '18:30'],
  ])('is read in English from %j', (text, expected) => {
    expect(getTime(`May 20 Book Fair ${text}`)).toBe(expected);
  });

  test.each([
    '5月20日 短縮授業 下校 13:10',
    '5月20日 調理実習 3時間目',
    'May 20 Half day, 1:15 dismissal',
    'May 20 Book Fair, tickets £4.50',
    '5月20日 遠足\n欠席は8時までにご連絡ください。',
  ])('is null in %j', (text) => {
    expect(getTime(text)).toBeNull();
  });
});
