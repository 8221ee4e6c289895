import { extractFromText, summarizeText } from './support/summarize';

const listTitles = (text) => extractFromText(text).map(({ title }) => title);

describe('the title of a row', () => {
  test.each([
    ['5月20日(木) 視力検査(1・4年)', '視力検査(1・4年)'],
    ['5月20日(木) 学級懇談会 14:45~ 各教室', '学級懇談会'],
    ['5月20日(木) 遠足 ※雨天中止', '遠足'],
    ['5月20日(木) 1年 給食開始', '1年 給食開始'],
    ['5月20日(木)は 遠足です', '遠足'],
    ['【5月20日】遠足', '遠足'],
    ['5月20日(木) 遠足 お弁当を持たせてください。', '遠足'],
    ['May 20 - Y3 and 4 Swimming Gala, 9am in the hall', 'Y3 and 4 Swimming Gala'],
    ['May 20: Field Day! Wear sneakers.', 'Field Day'],
    ['Thursday 20 May - Year 2 - Farm trip', 'Year 2 Farm trip'],
    ['Thursday 20 May 9.15am Class assembly', 'Class assembly'],
    ['May 20 - We Love Reading Day', 'We Love Reading Day'],
    ['May 20 - Bring Your Teddy Day', 'Bring Your Teddy Day'],
    ['Field Trip: May 20', 'Field Trip'],
    ['Year 2 Story Time: 20 May', 'Year 2 Story Time'],
  ])('%s is %s', (text, expected) => {
    expect(listTitles(text)).toEqual([expected]);
  });
});

describe('the title of a sentence', () => {
  test.each([
    ['7月2日(金)に水遊びを始めます。', '水遊び'],
    ['5月20日(木)には、子どもたちが楽しみにしている春の遠足があります。', '春の遠足'],
    ['今年のおゆうぎ会は5月20日(木)に市民ホールで行います。', 'おゆうぎ会'],
    ['5月20日(木)に「ふれあいタイム」を予定しています。', 'ふれあいタイム'],
    ['5月20日(木)に、みどり公園へ遠足に行きます。', '遠足'],
    ['5月20日(木)に授業参観と学級懇談会を行います。', '授業参観と学級懇談会'],
    ['5月20日(木)に消防署を見学します。', '消防署見学'],
    ['5月20日(木)にさつまいもの苗を植えます。', 'さつまいもの苗'],
    ['5月20日(木)に引き渡し訓練を実施することになりました。', '引き渡し訓練'],
    ['健康調査票は5月20日(木)までに担任へ提出してください。', '健康調査票'],
    ['5月13日(木)に予定していた遠足は、5月20日(木)に延期します。', '遠足'],
    ['Our annual Spring Concert will be held on Thursday, May 20.', 'Spring Concert'],
    ['On 20 May, Year 4 will be visiting Harbour Museum.', 'Visit to Harbour Museum'],
    ['We have arranged a trip to the zoo on 20 May.', 'Trip to the zoo'],
    ['Please return the permission slip by May 20.', 'Permission slip'],
    ['School will be closed on May 20 for staff training.', 'School closed'],
    ['Join us for Muffins with Mom on May 20!', 'Muffins with Mom'],
    ['The concert has been moved from 13 May to 20 May.', 'Concert'],
  ])('%s is %s', (text, expected) => {
    expect(listTitles(text)).toEqual([expected]);
  });
});

describe('the title of a notice', () => {
  test.each([
    [
      '保護者各位\n校長 山田\n春の遠足のお知らせ\n若葉の候、いかがお過ごしでしょうか。\n記\n1 日 時 5月20日(木)\n2 場 所 みどり公園',
      '春の遠足',
    ],
    ['授業参観について\n日時\n5月20日(木)\n場所\n各教室', '授業参観'],
    ['下記のとおり保護者会を開催いたします。\n日時:5月20日(木)', '保護者会'],
    ['行事予定\n5月20日(木)\n遠足', '遠足'],
    ['Science Night\nDear families,\nWHEN: May 20\nWHERE: Gym', 'Science Night'],
    ['What: Lego Club\nWhen: May 20', 'Lego Club'],
    ['Date: May 20\nEvent: Lego Club', 'Lego Club'],
  ])('%j is %s', (text, expected) => {
    expect(listTitles(text)).toEqual([expected]);
  });

  test.each([
    ['日時 5月20日(木)', '学校行事'],
    ['Date: May 20', 'School event'],
  ])('%j falls back to the default in its language', (text, expected) => {
    expect(listTitles(text)).toEqual([expected]);
  });
});

describe('repeated mentions', () => {
  test('merge and keep the time and supplies of each', () => {
    const text =
      '5月20日(木) 遠足 9:00集合\n5月25日(火) 検診\n5月20日の遠足には、水筒を持たせてください。';
    expect(summarizeText(text)).toBe('05-20 遠足 09:00 [水筒]; 05-25 検診');
  });

  test('stay apart when one day has two events with similar names', () => {
    expect(summarizeText('5月20日 内科検診\n5月20日 歯科検診')).toBe(
      '05-20 内科検診; 05-20 歯科検診',
    );
  });

  test('leave the supplies with the main date rather than the rain date', () => {
    const text = '遠足のお知らせ\n日時 5月20日(木)\n予備日 5月27日(木)\n持ち物 水筒';
    expect(summarizeText(text)).toBe('05-20 遠足 [水筒]; 05-27 遠足(予備日)');
  });

  test("keep a deadline apart from its trip's supplies", () => {
    const text =
      'Farm Trip\nWe leave on 20 May. Return the slip by 14 May. Children will need a coat.';
    expect(summarizeText(text)).toBe('05-14 Slip; 05-20 Farm Trip [coat]');
  });
});

describe('a date that is no event of its own', () => {
  test.each([
    ['公開日 2027/05/10 更新日 2027/05/10\n5月20日 遠足', '05-20 遠足'],
    ['昨年5月22日の会は満員でした。\n5月20日 遠足', '05-20 遠足'],
    ['Issue 3 - Monday 10th May 2027\n20 May Farm Trip', '05-20 Farm Trip'],
    ['5月20日 工場見学\n見学について\n20日は給食までに戻ります。', '05-20 工場見学'],
    [
      'お泊まり保育のしおり\n日時 5月21日(金)14:00登園~22日(土)9:00お迎え',
      '05-21 お泊まり保育 14:00',
    ],
  ])('is left out of %j', (text, expected) => {
    expect(summarizeText(text)).toBe(expected);
  });
});

describe('the subject of a sentence', () => {
  test.each([
    ['Forest School\nSessions begin on 20 May.', '05-20 Forest School'],
    ['Quiz Night\nRaffle stubs are due back by 20 May.', '05-20 Raffle stubs deadline'],
  ])('is the title only if it is specific, in %j', (text, expected) => {
    expect(summarizeText(text)).toBe(expected);
  });
});
