import { removeParentheses } from '../text/brackets';
import { createTitle, TITLE_SOURCE } from './title';

const RAIN_DATE_SUFFIXES = { ja: '(予備日)', en: ' (rain date)' };

/** A note below a schedule may be about any of its rows, so it does not belong to the last one. */
function isNoteBelowSchedule({ statement }, { statement: row, title }) {
  if (title.source !== TITLE_SOURCE.row || row.paragraph === statement.paragraph) return false;
  return statement.index - row.index > 1 || (statement.isSentence && row.isTableRow);
}

/** Names each rain date after the event before it, which keeps the supplies. */
export function assignRainDates(mentions, language) {
  let event = null;
  for (const mention of mentions) {
    if (mention.role === 'event' && mention.title) event = mention;
    if (mention.role !== 'rainDate' || !event) continue;
    event.supplies.push(...mention.supplies.splice(0));
    if (isNoteBelowSchedule(mention, event)) continue;
    mention.title = createTitle(
      removeParentheses(event.title.text) + RAIN_DATE_SUFFIXES[language],
      TITLE_SOURCE.context,
    );
    mention.titleKey = event.titleKey;
  }
}
