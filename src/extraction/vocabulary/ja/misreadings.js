/** Common words, and the non-words that OCR makes of them by confusing ゛ with ゜ or similar kanji. */
export const MISREADINGS = {
  プール: /ブール/g,
  エプロン: /エブロン/g,
  コップ: /コッブ/g,
  スリッパ: /スリッバ/g,
  スプーン: /スブーン/g,
  バンダナ: /パンダナ/g,
  ビニール: /ピニール/g,
  クラブ: /クラプ/g,
  歯ブラシ: /歯プラシ/g,
  ペットボトル: /[ベぺべ]ット[ボポ]トル/g,
  水筒: /水[箇简簡]/g,
  遠足: /[違達]足/g,
  弁当: /[并井]当(?=[、・)をと]|$)/g,
  持ち物: /[待特]ち物/g,
};
