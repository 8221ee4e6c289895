import { anyOf } from '../../text/patterns';

export const WEEKDAYS = '日月火水木金土';

/** The Gregorian year before each era's first year. */
export const ERA_OFFSETS = { 令和: 2018, R: 2018, 平成: 1988, H: 1988, 昭和: 1925, S: 1925 };

export const RELATIVE_DAY_OFFSETS = {
  本日: 0,
  今日: 0,
  明日: 1,
  あした: 1,
  あす: 1,
  明後日: 2,
  あさって: 2,
};
export const RELATIVE_WEEK_OFFSETS = { 今週: 0, 来週: 1, らいしゅう: 1, 再来週: 2 };
export const RELATIVE_MONTH_OFFSETS = {
  先月: -1,
  今月: 0,
  こんげつ: 0,
  来月: 1,
  らいげつ: 1,
  翌月: 1,
};

export const PREDICATE_ENDINGS = anyOf`
  ます|です|ません|ました|でした|ましょう|でしょう|ください|下さい|ますので|ですので|ますが|ですが
  すること|ること|てね|しよう|である
`;

export const PAST_ENDINGS = anyOf`ました|でした|だった|かった(?:です)?`;
export const PAST_MARKERS = anyOf`去る|先日|先週|先月|昨年|去年|昨日`;

/** A past-tense ending that announces a future event. */
export const ANNOUNCEMENTS = anyOf`
  こと[にと](?:なり|し|いたし|致し)|運びと|決まり|決定|計画|企画|予定|変更|延期|(?:と|に)なりました
`;

/** Follows a date and marks it as the time of something already done. */
export const PAST_MODIFIERS = anyOf`
  (?:に|から|より|で|付けで?)[^、。]{0,8}?(?:行われた|行った|配った|した|された|あった|まいた|植えた|届いた|始まった|開いた)
  付|現在|時点|生まれ|以前|以降に生|までに生|生(?![活徒])|改訂|改定|更新|撮影\)
`;

export const CANCELLATIONS = anyOf`中止|取りやめ|取り止め|見合わせ|見送`;
export const POSTPONEMENTS = anyOf`延期|変更|順延`;
export const RAIN_WORDS = anyOf`雨天|荒天|悪天候?|雨の(?:場合|とき|時|際)|雨が降|予備日|順延|延期の(?:場合|際)|延期日`;

export const DEADLINE_WORDS = anyOf`締め?切り?|〆切り?|しめ?きり|締め切|期限|必着`;

/** Follows a number of days that is a duration or a count. */
export const DURATION_SUFFIXES = anyOf`間|目|分|後|前|以[上内下]|程|時|中|おき|ごと|あたり|当たり|連続|ほど|かけ|\d+[回円時分杯食]`;
export const DURATION_PREFIXES = anyOf`あと|残り|約|[^午]後|週|泊|毎月|年間|計|全|最大|最低|第|日数は?`;

export const FRACTION_PREFIXES = anyOf`約|さじ|全体の|の|およそ|分数|既読 ?|回答率? ?`;
export const FRACTION_SUFFIXES = anyOf`本|枚|個|カップ|程度|ほど|以[上下]|量|サイズ|成人|ページ|頁|拍子|[をが]|にな|に[切減折]`;

export const MEETING_WORDS = anyOf`集合|あつま|集ま|しゅうごう|来て|お越し`;
export const START_WORDS = anyOf`開始|開演|開会|開式|開催|始ま|はじま|スタート|行い|実施|開き`;
export const RECEPTION_WORDS = anyOf`受付|受け付け|開場|開門|入場`;
export const END_WORDS = anyOf`
  (?:下校|お迎え)(?!訓練|指導)|降園|解散|終了|帰校|帰着|帰園|到着|閉会|閉式|おむかえ|退所|げこう|終わ|閉門
`;
/** A time beside these words is the time of a notice, not of the event. */
export const NOTIFICATION_WORDS = anyOf`連絡|メール|配信|判断|決定|お知らせします|電話|問い?合`;
