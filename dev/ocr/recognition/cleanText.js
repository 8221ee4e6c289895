// Each entry undoes a systematic habit of a Tesseract model. None guesses at words.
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
  ],
  // The English model lacks the bullet.
  eng: [[/^[+«»*°¢](?= )|(?<= )[«»](?= )/g, '•']],
};

export function cleanText(text, language) {
  return REPLACEMENTS[language]
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .trim();
}
