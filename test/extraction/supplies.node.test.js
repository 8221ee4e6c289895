import { extractFromText, summarizeText } from './support/summarize';

const listSupplies = (text) => extractFromText(text)[0].supplies;

describe('Japanese supplies', () => {
  test.each([
    '持ち物：水筒、お弁当',
    '持ち物・水筒、お弁当',
    '持 ち 物 水筒 お弁当',
    '【持ち物】水筒・お弁当',
    '≪持参物≫\n水筒,お弁当',
    '(持ち物:水筒、お弁当)',
    '用意するもの…水筒／お弁当',
    '持参：水筒、お弁当',
    '用意：水筒、お弁当',
    '持ち物\n・水筒\n・お弁当',
    '持ち物\n①水筒 ②お弁当',
    '持ち物\n(1)水筒\n(2)お弁当',
    '□水筒 □お弁当',
    '・水筒\n・お弁当',
    '持ち物：水 筒、お 弁当',
    '持ち物：水筒、お弁\n当',
    '持ち物：水筒、お弁当など',
    '持ち物：水筒、お弁当 ※おやつは不要です',
    '持ち物：水筒、お弁当 服装：体操服',
    '持ち物：水筒、お弁当、おやつは不要',
    '水筒とお弁当を持たせてください。',
    '暑くなりますので、水筒、お弁当を必ずご持参ください。',
    '当日は水筒とお弁当が必要です。',
    '持ってくるものは水筒とお弁当です。',
    '水筒・お弁当持参',
    '※水筒・お弁当',
    '待ち物：水箇、お弁当',
    '持ち物\n児童：水筒\n保護者：お弁当',
    '水筒とお弁当をお持ちのうえ、お集まりください。',
    '水筒とお弁当のご用意をお願いします。',
    '水筒を持たせてください。また、お弁当もご用意ください。',
    '水筒、お弁当を持って登園してください。',
    '水筒とお弁当をお願いします。',
    '必携品：水筒、お弁当、その他必要なもの',
    '水筒とお弁当をリュックに入れてきてください。',
    '持ってくるのは水筒とお弁当だけです。',
    'リュックに水筒、お弁当を入れて持たせてください。',
    'そのほか、水筒とお弁当も持たせてください。',
    '水筒とお弁当をお持たせください。',
    '水筒とお弁当をわすれないでね。',
    '水筒とお弁当を持って、校庭に集まります。',
    '水筒とお弁当のご準備をよろしくお願いします。',
    '暑くなりますから、水筒とお弁当を当日の朝持たせてください。',
    '持ち物：水筒、お弁当、給食なし',
    '持ち物は、水筒、お弁当です。おやつは持たせないでください。',
  ])('are read from %j', (text) => {
    expect(summarizeText(`5月20日 遠足 ${text}`)).toBe('05-20 遠足 [水筒, お弁当]');
    expect(summarizeText(`5月20日 遠足\n${text}`)).toBe('05-20 遠足 [水筒, お弁当]');
  });

  test('keep bracketed text whole', () => {
    expect(listSupplies('5月20日 遠足\n持ち物：水筒（お茶、水）、帽子')).toEqual([
      '水筒(お茶、水)',
      '帽子',
    ]);
  });

  test.each([
    '・駐車場はありません',
    'おやつは不要です。',
    'ごみ袋は学校で用意します。',
    '持ち物：特になし',
    '持ち物には名前を書いてください。',
    'ゲームを持ってきてはいけません。',
    '事前の申し込みが必要です。',
    'おもちゃの持参はお控えください。',
    'お弁当は持たせなくて大丈夫です。',
    'ご協力をお願いします。',
  ])('exclude %j', (text) => {
    expect(listSupplies(`5月20日 遠足\n${text}`)).toEqual([]);
  });

  test('go to the event that their section names', () => {
    const text = '5月20日 遠足\n5月25日 調理実習\n◆遠足について\n持ち物：水筒';
    expect(summarizeText(text)).toBe('05-20 遠足 [水筒]; 05-25 調理実習');
  });

  test('are split at a space between an unknown and a known noun', () => {
    expect(listSupplies('5月20日 遠足\n持ち物：あみ バケツ')).toEqual(['あみ', 'バケツ']);
  });

  test.each(['持ち物\n', ''])('go to the event that their own line names, below %j', (heading) => {
    const text = `5月20日 遠足\n5月25日 調理実習\n${heading}遠足：水筒、帽子\n調理実習：エプロン`;
    expect(summarizeText(text)).toBe('05-20 遠足 [水筒, 帽子]; 05-25 調理実習 [エプロン]');
  });

  test.each([
    '【遠足】水筒、帽子\n【調理実習】エプロン',
    '〈遠足〉\n水筒、帽子\n〈調理実習〉\nエプロン',
    '遠足 水筒、帽子\n調理実習 エプロン',
  ])('are divided among the events that %j names', (list) => {
    expect(summarizeText(`5月20日 遠足\n5月25日 調理実習\n持ち物\n${list}`)).toBe(
      '05-20 遠足 [水筒, 帽子]; 05-25 調理実習 [エプロン]',
    );
  });

  test('go to the event that shares a keyword with their paragraph', () => {
    const text =
      '5月20日 プール開き\n5月25日 検診\nお願い\n水泳が始まります。水着を用意してください。';
    expect(summarizeText(text)).toBe('05-20 プール開き [水着]; 05-25 検診');
  });

  test('of an undated request do not go to the previous event', () => {
    const text = '5月20日 遠足\n5月25日 検診\nお願い\n空き箱をご用意ください。';
    expect(summarizeText(text)).toBe('05-20 遠足; 05-25 検診');
  });
});

describe('English supplies', () => {
  test.each([
    'Bring: hat, water bottle',
    'WHAT TO BRING:\nhat and water bottle',
    'Students should bring:\n• hat\n• water bottle',
    'Children will need a hat and a water bottle.',
    'Please send your child with a hat and a water bottle for the walk.',
    "Don't forget to pack a hat and water bottle!",
    'Please make sure your child has a hat and a water bottle.',
    '☐ hat\n☐ water bottle',
    'Bring a hat and a water bottle, but no money is needed.',
    'A hat and a water bottle are required.',
    'Your child will need the following items:\n- hat\n- water bottle',
    'Pupils should wear uniform and bring a hat and a water bottle.',
    'Items needed - hat; water bottle',
    'Every child must have a hat and a water bottle.',
    'All they need to bring is a hat and a water bottle.',
    'Please provide your child with a hat and a water bottle.',
    'Students should bring\n• hat\n• water bottle',
    'Please make sure that each child has a hat and a water bottle.',
    'A hat and a water bottle are compulsory.',
    'Please bring a hat to wear outside and a water bottle for the bus.',
    'Remember to bring their hat and water bottle to school.',
  ])('are read from %j', (text) => {
    expect(summarizeText(`May 20 Farm Trip\n${text}`)).toBe('05-20 Farm Trip [hat, water bottle]');
  });

  test.each([
    ['Please bring a warm, waterproof coat.', 'warm waterproof coat'],
    ['Please bring a tin or a packet of pasta.', 'tin (or packet of pasta)'],
  ])('form one item in %j', (text, expected) => {
    expect(listSupplies(`May 20 Farm Trip\n${text}`)).toEqual([expected]);
  });

  test.each([
    'They will be bringing home their journals.',
    'Please do not bring phones.',
    'Children must take care near the water.',
    'Children will not need a lunch.',
    '• Carol singing',
    'Stories bring families together.',
    'We will need volunteers.',
    'There is no need to bring money.',
  ])('exclude %j', (text) => {
    expect(listSupplies(`May 20 Farm Trip\n${text}`)).toEqual([]);
  });
});
