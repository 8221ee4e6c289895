import { readHeadingTitle } from '../titles/cleanTitle';
import { BIRTHDAY_HEADING, EVENT_NAME, NOTICE_SUFFIX, REPLY_SLIP_MARKER } from '../vocabulary';

const MAX_SLIP_MARKER_LENGTH = 120;

function createSection(heading, previous, isReplySlip) {
  const title = heading ? readHeadingTitle(heading.text) : null;
  const isNotice =
    title !== null && NOTICE_SUFFIX.test(heading.text.replace(/\s?\(.*\)$|[】〉》>]$/, ''));
  const isEventName = title !== null && EVENT_NAME.test(title);
  return {
    heading,
    title,
    isNotice,
    isEventName,
    isReplySlip,
    isBirthdayList: heading !== null && BIRTHDAY_HEADING.test(heading.text),
    hasTitlesBelowDates: false,
    previous,
    mentions: [],
    mentionCounts: {},
  };
}

/** Divides the page at its headings, and sets `section` on each statement. */
export function groupIntoSections(statements) {
  let section = createSection(null, null, false);
  for (const statement of statements) {
    const { text, label, dateGroups, isHeading, previous } = statement;
    const isTitleField = label?.role === 'title' && text !== '' && dateGroups.length === 0;
    if (text.length < MAX_SLIP_MARKER_LENGTH && REPLY_SLIP_MARKER.test(text))
      section = createSection(null, section, true);
    else if (isHeading || isTitleField)
      section = createSection(statement, section, section.isReplySlip);
    // "Date: …" directly above "Event: …" belongs to that event.
    if (
      isTitleField &&
      previous?.label?.role === 'date' &&
      previous.previous !== previous.section.heading
    )
      previous.section = section;
    statement.section = section;
  }
}

export function addMentionsToSections(mentions) {
  for (const mention of mentions) {
    const { section } = mention.statement;
    section.mentions.push(mention);
    section.mentionCounts[mention.role] = (section.mentionCounts[mention.role] ?? 0) + 1;
  }
}
