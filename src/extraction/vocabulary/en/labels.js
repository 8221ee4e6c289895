import { anyOf } from '../../text/patterns';
import { AUDIENCES } from './events';

/** Labels of a notice's fields and headers of a table's columns, by the role of their value. */
export const LABELS = {
  supplies: anyOf`
    (?:what|things|items) to (?:bring|pack|send)(?: (?:and|&) wear| along| in)?|(?:to |please )?(?:bring|pack|send in)
    what (?:you|they|your child|children|students)(?: will|'ll)? needs?|(?:packing|kit|supply|equipment|gear) list
    (?:supplies|materials|items|equipment|kit)(?: needed| required)?|required items|(?:things|items) (?:you(?:'ll| will)? need|to be brought)|(?:students|children|pupils) (?:will |should |must )?(?:need(?: to bring)?|require|bring)|checklist|needed|BYO
  `,
  deadline: anyOf`(?:\w+ )?deadline|due(?: date| by)?|closing date|RSVP(?: by)?|(?:return|reply|pay) by`,
  rainDate: anyOf`(?:rain|reserve|back-?up|wet weather) (?:date|day)`,
  date: anyOf`when|dates?(?: (?:and|&) times?|/time)?|(?:event|trip|excursion|start) date|date of \w+`,
  time: anyOf`(?:start |call |meeting |arrival |departure )?times?|(?:depart(?:ure|s|ing)?|leave)(?: (?:from )?school)?|meet|arrive|leaving`,
  title: anyOf`events?|what|activity|re|subject|excursion|trip|(?:event|excursion|trip|activity) (?:name|title)|name of \w+`,
  other: anyOf`
    where|venue|location|place|destination|who|cost(?: per \w+)?|price|fee|tickets|wear|what to wear|dress(?: code)?|uniform
    clothing|transport(?:ation)?|travel|contact|return(?:ing| time| to school)?|pick[- ]?up|dismissal|why|(?:please )?leave at home|(?:what )?not to bring|(?:please )?do not (?:bring|pack|send)|notes?|lunch|homework
  `,
};

/** Column headers that are too common as words to be labels in running text. */
export const COLUMN_HEADERS = {
  month: anyOf`month`,
  date: anyOf`date`,
  weekday: anyOf`day`,
  title: anyOf`(?:special |school )?(?:events?|activit(?:y|ies))|what's (?:on|happening)|happening|description|special|occasion`,
  supplies: anyOf`remember|don't forget|needs?|(?!.*\bnot\b)[a-z' /&]*\b(?:bring|pack|needed)(?: in| along| with you)?|(?:things |what )?to remember|in (?:your|the) bag`,
  notes: anyOf`notes?|details|reminders?|information|info|comments`,
  other: anyOf`week|wk|years?(?: groups?)?|grades?|class(?:es)?|group|staff|teacher|${AUDIENCES}`,
};

/** Headings that name no event. */
export const GENERIC_HEADINGS = anyOf`
  (?:[\w']+ ){0,3}(?:dates|events|calendars?|diary|schedule|reminders?|notices|announcements|news|updates?|information|details|overview)
  dates (?:for|to) .*|save the dates?|(?:also )?coming (?:up|soon).*|looking ahead|what's (?:on|happening|coming).*|upcoming.*
  (?:this|next) (?:week|month|term)|.*(?:at a glance|week ahead).*|(?:a )?(?:note|message|word) from .*|from the .*|don't forget|please note
  important|thank you|welcome(?: back)?|term \d|(?:autumn|spring|summer) term(?: \d+)?|you're invited
`;

/** Headings of one week's plan. */
export const WEEK_HEADINGS = anyOf`\bweek (?:of|beginning|commencing|ahead|at a glance)\b|^(?:coming up |events |reminders for )?(?:this|next) week(?:'s \w+)?:?$|^w/[cb]$`;

/** Lines of a letterhead or a closing. */
export const BOILERPLATE = anyOf`
  ^(?:(?:presented|hosted|sponsored|organi[sz]ed) by|good (?:morning|afternoon|evening)|kia ora|dear|hello|hi|yours|sincerely|(?:kind|warm|best) (?:regards|wishes)|regards|with (?:best|thanks)|many thanks|signed|signature|mrs?|ms|miss|dr)\b
  (?:primary|elementary|junior|infant|middle|high|public|community|grammar|nursery) school$|\b(?:academy|elementary|primary|preschool|college)$
  \b(?:head ?teacher|principal|tel|ph|telephone|phone|fax|our ref)\b|@\w|www\.|^page \d|\b(?:road|street|lane|avenue)$
`;
export const MASTHEAD_WORDS = anyOf`
  \b(?:newsletter|bulletin|news|issue|issued|edition|volume|vol|posted|published|updated|sent|printed|revised|rev|week (?:of|ending|\d+)|^term \d(?= ?[-–,|]| *$))\b
`;

export const NOTICE_SUFFIXES = anyOf`(?: [-–:])?(?: final| important)? (?:information|info|reminders?|notice|update|letter|details|news|is coming|is here|is back)`;

export const REPLY_SLIP_MARKERS = anyOf`cut here|tear off|detach|^reply slip|return the bottom`;
