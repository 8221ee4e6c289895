import { readHeadingTitle } from '../titles/cleanTitle';
import { EVENT_NAME, NOTICE_SUFFIX, REPLY_SLIP_MARKER } from '../vocabulary';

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
    previous,
    mentions: [],
    mentionCounts: {},
  };
}

/** Divides the page at its headings, and sets `section` on each statement. */
export function groupIntoSections(statements) {
  const sections = [createSection(null, null, false)];
  for (const statement of statements) {
    const current = sections.at(-1);
    const startsReplySlip = statement.text.length < 60 && REPLY_SLIP_MARKER.test(statement.text);
    if (startsReplySlip) sections.push(createSection(null, current, true));
    else if (
      statement.isHeading ||
      (statement.label?.role === 'title' && statement.text && statement.dateGroups.length === 0)
    ) {
      sections.push(createSection(statement, current, current.isReplySlip));
    }
    statement.section = sections.at(-1);
  }
}

export function addMentionsToSections(mentions) {
  for (const mention of mentions) {
    const { section } = mention.statement;
    section.mentions.push(mention);
    section.mentionCounts[mention.role] = (section.mentionCounts[mention.role] ?? 0) + 1;
  }
}
