// Each entry undoes a systematic habit of a Tesseract model.
const REPLACEMENTS = {
  jpn: [
    // Wide gaps are read as underscores.
    [/ ?_ ?/g, ' '],
    // The side bearings of full-width punctuation and digits are read as spaces.
    [/ (?=[()、。])|(?<=[(、。]) /g, ''],
    [/(?<=\d) (?=[年月日時分円枚])/g, ''],
    [/(?<=(?<![\d/:.])\d{1,3}) (?=\d(?: ?\d)*円|\d[年日時分名])/g, ''],
    [/(?<=(?<![\d/:.])1) (?=[0-2]月)/g, ''],
    [/(?<=\d)[ー一](?=\d)/g, '-'],
    // Some kanji are read as the kana of the same shape.
    [/[ニこ](?=十|〇)|(?<=[十〇])[ニこ](?=[年月日時分])|(?<![ァ-ー])ニ(?=[年月日時])/g, '二'],
    [/(?<![ぁ-んァ-ー\d)])ー(?=[一-鿿])/g, '一'],
    [/(?<=[一-鿿])カ(?=テスト|[^ァ-ー月所国]|$)/g, '力'],
    // Look-alikes in a position where a date or price allows only one character.
    [/[信今合]和(?= ?[\d元一-十]{1,2}年)/g, '令和'],
    [/(?<=\d月\d{1,2})[白目曰]/g, '日'],
    [/(?<=日\()用(?=\))/g, '月'],
    [/(?<=\d)\.(?=\d{3}円)/g, ','],
    // Angle brackets around a heading.
    [/^[くぐて<](?=.+>$)/, '<'],
  ],
  eng: [
    // The English model lacks the bullet.
    [/^[+«»*°¢](?= )|(?<= )[«»](?= )/g, '•'],
    [/^\|(?= [a-z])/, 'I'],
    // A narrow space before the digit 1 is often lost.
    [/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)(?=\d)/g, '$1 '],
  ],
};

export function cleanText(text, language) {
  return REPLACEMENTS[language]
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .trim();
}
