import { anyOf } from '../../text/patterns';

export const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');

export const MONTHS = anyOf`
  Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?
  Sep(?:t(?:ember)?)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?
`;
export const WEEKDAYS = anyOf`
  Sun(?:day)?|Mon(?:day)?|Tue(?:s(?:day)?)?|Wed(?:s|nesday)?|Thu(?:r(?:s(?:day)?)?)?
  Fri(?:day)?|Sat(?:urday)?
`;
export const ORDINAL_SUFFIXES = anyOf`st|nd|rd|th`;

/** Marks a page from a country that prints the day first. */
export const BRITISH_USAGE = anyOf`£|\b(?:carers?|head ?teacher|half[- ]term|year [1-9]|programme|canteen|pupils)\b`;

export const ABBREVIATIONS = anyOf`
  Mrs?|Ms|Dr|St|Mt|No|vs|approx|e\.g|i\.e|Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec
  Mon|Tues?|Wed|Thu|Thurs?|Fri|Sat|Sun
`;

export const FINITE_VERBS = anyOf`
  is|are|was|were|will|shall|would|should|must|can|cannot|could|has|have|had|please|we|you|they|I
  us|it's|\w+n't|\w+'ll|\w+'re|takes? place|runs from|needs? to|thank|thanks|remember|join
  did|went|came|took|won|enjoyed|raised|loved|congratulations|needs? an?|should|let's|there's
`;

export const IMPERATIVES = anyOf`return|bring|send|wear|pay|pack|come|meet|sign|complete|make|let|submit|book|order|keep|see|look|get|help`;

export const SALUTATIONS = anyOf`dear|hello|hi|kia ora|good \w+|yours|sincerely|(?:\w+ )?(?:regards|wishes|thanks)`;
export const SENTENCE_OPENERS = anyOf`Please|We|The|This|Students|Children|Bring|Wear|If|All|Our|Your?`;

/** Words that never start or end the name of an event or a supply. */
export const FUNCTION_WORDS = anyOf`
  a|an|the|our|your|their|his|her|its|my|this|that|these|those|each|every|any|all|some|another
  and|or|but|so|as|if|when|which|who|because|of|to|for|in|on|at|by|from|with|until|before|after
  about|into|during|is|are|was|were|be|been|being|will|shall|would|should|must|can|has|have|had
  we|you|they|it|there|us|them|also|not|please|then|now|than|do|does
`;

export const PAST_MARKERS = anyOf`
  was|were|had|did|went|came|took|held(?<!(?:be|being|is|are) held)|won|ran|made|began|enjoyed|visited|raised|joined|attended
  celebrated|ended|closed|collected|earned|got|loved|welcomed|hosted|started|finished|performed
  competed|helped|supported|since|ago|thank you|thanks|well done|congratulations
  last (?:week|month|term|year|${WEEKDAYS})
`;

export const CANCELLATIONS = anyOf`cancell?ed|called off|no longer`;
export const POSTPONEMENTS = anyOf`postponed|rescheduled|moved|changed|rearranged|put back`;
export const RAIN_WORDS = anyOf`
  rain (?:date|day)|(?:if|case of|event of) (?:\w+ ){0,3}(?:rains?|raining|weather|wet)|(?:reserve|back-?up|alternate) (?:date|day)
  wet weather|rained (?:off|out)|snow date
  in (?:the event|case) of
  (?<=\()reserve
`;

export const DEADLINE_WORDS = anyOf`due|deadline|closing date|no later than|RSVP`;

/** Precedes a numeric date such as 5/3 in a sentence. */
export const DATE_PREPOSITIONS = anyOf`
  on|by|due|until|till|through|thru|from|before|starting|beginning|begins?|starts?|ends?|deadline|date
  for|is|are|to
`;
export const FRACTION_PREFIXES = anyOf`
  years?|yrs?|grades?|class|rooms?|phase|stage|level|page|pages|term|week|about|nearly|over|ref:?|size|ages?
  (?:average|score|mark|total) of|scored?|earned|got|open|available
`;
export const FRACTION_SUFFIXES = anyOf`of|cups?|tsp|tbsp|inch(?:es)?|miles?|hours?|credit|price|off|full|class(?:es)?|students`;

/** Precedes a number that counts something other than a day. */
export const NUMBERED_NOUNS = anyOf`years?|yrs?|grades?|class|room|term|week|issue|no\.?|number|edition|volume|stage|page`;

export const MEETING_WORDS = anyOf`meet|meeting at|arrive|arrival|call time|assemble|gather|be (?:in|at)|is in`;
export const START_WORDS = anyOf`starts?|starting|begins?|beginning|commenc\w+|leaves?|leaving|depart\w*|kicks? off|runs?|held|takes? place|join us`;
export const RECEPTION_WORDS = anyOf`(?:doors|gates) (?:will )?open|registration|check-in|sign-in|drop[- ]off`;
export const END_WORDS = anyOf`
  dismiss\w*|clos(?:es?|ing)|finish\w*|ends?(?! of)|return\w*|back(?! to school)|pick[- ]?up|picked up|collect\w*|home time|until
`;
export const NOTIFICATION_WORDS = anyOf`call|phone|e-?mail|text|office|decision|daily`;
