import { extractFromText, summarizeText } from './support/summarize';

const listDates = (text, options) => extractFromText(text, options).map(({ dueDate }) => dueDate);

describe('a printed date', () => {
  test.each([
    '5月20日 遠足',
    '５月２０日（木）遠足',
    '5月20日㈭ 遠足',
    '5月20日㊍ 遠足',
    '5 月 20 日 ( 木 ) 遠足',
    '5月20日木曜日 遠足',
    '5/20 遠足',
    '５／２０（木）遠足',
    '5.20(木) 遠足',
    '20日(木) 遠足',
    '20(木) 遠足',
    '令和9年5月20日 遠足',
    '令和 9 年 5 月 2 0 日 遠足',
    'R9.5.20 遠足',
    'R9/5/20 遠足',
    '9年5月20日 遠足',
    '2027年5月20日 遠足',
    '2027-05-20 遠足',
    '2 0 27 ・ 5 ・ 20 遠足',
    '五月二十日 遠足',
    '2.5月20日(木) 遠足',
    '遠足 5月20日(木)',
    '遠足……5/20',
    '5月20日(木・祝) 遠足',
    '05月20日 遠足',
    '5月20曰(木) 遠足',
    '5月2O日 遠足',
    '5月20日(木 遠足',
    '5月20日木) 遠足',
    '5がつ20にち(もく) 遠足',
  ])('is read in Japanese from %s', (text) => {
    expect(summarizeText(text)).toBe('05-20 遠足');
  });

  test.each([
    'May 20 Book Fair',
    'May 20th: Book Fair',
    'Thursday, May 20, 2027 - Book Fair',
    'Thursday 20th of May – Book Fair',
    'THURS 20 MAY Book Fair',
    'thursday may 20 - Book Fair',
    '20-May-2027 Book Fair',
    '20-May-27 Book Fair',
    '5/20 Book Fair',
    '20/5 Book Fair',
    '20/05/27 Book Fair',
    '20.05.2027 Book Fair',
    '2027/05/20 Book Fair',
    'Book Fair (Thursday 20 May)',
    'Book Fair: Thu. 5/20',
    'May 2Oth Book Fair',
    'Thursday 20 th May Book Fair',
    'Book Fair on May 20',
    'Thu 20.5 Book Fair',
    'Thu20/5 Book Fair',
  ])('is read in English from %s', (text) => {
    expect(summarizeText(text)).toBe('05-20 Book Fair');
  });

  test('reads 元年 as the first year of the era', () => {
    expect(listDates('令和元年6月4日 遠足', { referenceDate: '2019-05-10' })).toEqual([
      '2019-06-04',
    ]);
  });
});

describe('a range or list', () => {
  test.each([
    '6月7日(月)~9日(水) 面談',
    '6月7日から6月9日まで面談を行います。',
    '6/7-6/9 面談',
    '6/7~9 面談',
    '6月7~9日 面談',
    '6月7日(月)ー9日(水) 面談',
    'Monday 7th – Friday 11th June Book Fair',
    'June 7-11 Book Fair',
    '7-11 June Book Fair',
    'The Book Fair runs between 7 and 11 June.',
  ])('gives only the first day of %s', (text) => {
    expect(listDates(text)).toEqual(['2027-06-07']);
  });

  test.each([
    '6月8・22日 体操',
    '6月8日(火)・22日(火) 体操',
    '6月の予定\n8・22日 体操',
    '6/8、22 体操',
    '体操 6月8日(火).22日(火)',
    '8 & 22 June Gym',
    'June 8 and 22 Gym',
    'Tuesday 8th and Tuesday 22nd June - Gym',
  ])('gives each day of %s', (text) => {
    expect(listDates(text)).toEqual(['2027-06-08', '2027-06-22']);
  });

  test('gives one entry for the listed days of an overnight trip', () => {
    expect(listDates('6月8日(火)・9日(水) 修学旅行')).toEqual(['2027-06-08']);
  });

  test('starts in the earlier month when only the last day has a month', () => {
    expect(listDates('Monday 31st – Friday 4th June Half term')).toEqual(['2027-05-31']);
  });
});

describe('a missing year', () => {
  test.each([
    ['2027-05-10', '3月11日 遠足', '2027-03-11'],
    ['2027-05-10', '3月10日 遠足', '2028-03-10'],
    ['2027-12-20', '1月7日 始業式', '2028-01-07'],
    ['2028-01-08', '12月24日(金) 終業式', '2027-12-24'],
    ['2027-05-10', '2月10日(水) 遠足', '2027-02-10'],
    ['2027-12-20', '2月29日 遠足', '2028-02-29'],
  ])('on %s makes %s fall on %s', (referenceDate, text, expected) => {
    expect(listDates(text, { referenceDate })).toEqual([expected]);
  });
});

describe('a missing month', () => {
  test.each([
    ['6月の予定\n9日(水) 遠足', ['2027-06-09']],
    ['来月の予定\n9日 遠足', ['2027-06-09']],
    ['6月の予定\n29日 遠足\n2日 検診', ['2027-06-29', '2027-07-02']],
    ['9日(金) 遠足', ['2027-07-09']],
    ['JUNE\n3 Book swap\n17 Concert', ['2027-06-03', '2027-06-17']],
    ['6月 7月\n6月の予定\n1 火 朝会\n2 水\n木 検診', ['2027-06-01', '2027-06-03']],
    [
      '6月の予定\n1 火 朝会 16 水 検診\n2 水 17 木 遠足',
      ['2027-06-01', '2027-06-16', '2027-06-17'],
    ],
    ['6月\n1日 朝会\n7月\n1日 検診', ['2027-06-01', '2027-07-01']],
    ['6月の予定\n2日 誕生会 / 9日 検診', ['2027-06-02', '2027-06-09']],
  ])('is inferred in %j', (text, expected) => {
    expect(listDates(text)).toEqual(expected);
  });
});

describe('a relative day', () => {
  test.each([
    ['明日は遠足です。', '2027-05-11'],
    ['2027年5月7日\n明日は授業参観です。', '2027-05-08'],
    ['来週の火曜日に検診があります。', '2027-05-18'],
    ['金曜日に図工で使うので、空き箱を持たせてください。', '2027-05-14'],
    ['Picture Day is this Friday.', '2027-05-14'],
    ['The concert is next Tuesday.', '2027-05-18'],
    ['Book orders are due today.', '2027-05-10'],
  ])('in %j counts from the issue date', (text, expected) => {
    expect(listDates(text)).toEqual([expected]);
  });
});

describe('a number that is not an upcoming date', () => {
  test.each([
    '2月30日 遠足',
    '13月1日 遠足',
    'TEL 03-1234-5678',
    '延長保育 400円/月',
    '砂糖 1/2カップ',
    '全体の約3/4が参加します。',
    '2 /4',
    '令和9年度 学校だより',
    '1・2年 3-4時間目',
    '卒業まであと17日です。',
    '1日3回みがきましょう。',
    '5月7日に遠足へ行きました。',
    '先月16日に配った封筒をご確認ください。',
    '令和4年4月2日生まれ~',
    '2027年5月7日',
    '毎週火曜日は体操服で登園します。',
    '5月20日の遠足は中止します。',
    '明日への希望をもって歩みましょう。',
    'Tickets are £4.50 each.',
    'Year 3/4 have been busy.',
    'Add 1/2 cup of flour.',
    'Page 1/2',
    'Newsletter 07.05.2027',
    'Up to 5 may attend.',
    'We had a great trip on 5th May.',
    'PE is on Tuesday and Thursday each week.',
    'Rules\n1 Be kind\n2 Be safe\n3 Be ready',
    'The concert on 20 May has been cancelled.',
  ])('gives no candidate for %j', (text) => {
    expect(summarizeText(text)).toBe('');
  });
});

describe('the order of day and month', () => {
  test.each([
    ['US', '2027-06-07'],
    ['GB', '2027-07-06'],
  ])('follows the region %s when the page shows none', (region, expected) => {
    expect(listDates('6/7 Concert', { region })).toEqual([expected]);
  });

  test('follows another date on the page rather than the region', () => {
    expect(listDates('25/5 Book Fair\n6/7 Concert', { region: 'US' })).toEqual([
      '2027-05-25',
      '2027-07-06',
    ]);
  });

  test('follows a printed weekday rather than the region', () => {
    expect(listDates('Tue 6/7 Concert', { region: 'US' })).toEqual(['2027-07-06']);
  });

  test('is month first on a Japanese page in any region', () => {
    expect(listDates('6/7 遠足', { region: 'GB' })).toEqual(['2027-06-07']);
  });
});
