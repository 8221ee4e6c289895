import { anyOf } from '../../text/patterns';

/** The last word of an event's name, in the singular. */
export const EVENT_NOUNS = anyOf`
  trip|visit|excursion|incursion|outing|tour|camp|residential|sleepover|walk|hike|picnic|party|parties|disco|dance|ball|prom|social
  day|night|evening|morning|afternoon|week|breakfast|luncheon|dinner|feast|banquet|barbecue|BBQ|potluck|sizzle|tea
  fair|fayre|fete|fête|festival|carnival|gala|bazaar|market|sale|stall|auction|raffle|fundraiser|drive|bee|hunt|quiz|bingo
  concert|show|showcase|play|performance|production|musical|recital|nativity|pantomime|panto|rehearsal|audition|tryout|parade
  assembly|assemblies|service|mass|ceremony|graduation|celebration|presentation|exhibition|expo|open house|orientation|induction
  meeting|AGM|conference|consultation|interview|workshop|session|lesson|class|club|course|program|programme|training|practice|talk
  test|testing|exam|assessment|check|screening|vaccination|immuni[sz]ation|clinic|drill|photo|photograph|picture|retake|SATs|NAPLAN
  run|race|match|game|tournament|competition|contest|challenge|olympics|athletics|country|swimming|(?<=(?:swim|track|country) )meet|\w+-?a-?thon|event|lab
  holiday|break|vacation|recess|half[- ]term|closure|dismissal|release|INSET
  (?:forest|summer|outdoor|bike) school|fieldwork|fixture|spectacular|spree|chapel|liturgy|communion|seminar|webinar|forum|campout|cook-?out|jamboree|clean-?up
  final|relay|dash|luau|fiesta|tea party|sing(?:-?along)?|launch|farewell|promotion|taster|blitz|rally
`;

/** The last word of something that is handed in or paid by a deadline, in the singular. */
export const DEADLINE_NOUNS = anyOf`
  form|slip|payment|fee|money|deposit|balance|contribution|donation|order|application|registration|enrol?ment|booking|consent|permission
  survey|questionnaire|project|homework|log|report|essay|entry|entries|ticket|book|envelope|packet|note|nomination|tuition|RSVP|reply|replies
  record|document|paperwork|waiver|agreement|contract|assignment|submission|request|dues|sign-?up|response
`;

/** Precedes the name of an event in a sentence. */
export const EVENT_VERBS = anyOf`
  hold(?:ing)?|host(?:ing)?|hav(?:e|ing)|run(?:ning)?|celebrat(?:e|ing)|attend(?:ing)?|organi[sz](?:e|ed|ing)|doing|starting|arranged|planned|planning
  join us for|invited? (?:you )?to|(?:take|taking) part in|participat(?:e|ing) in|date for|there will be|there is
`;

/** Follows the name of an event at the start of a sentence. */
export const EVENT_PREDICATES = anyOf`
  is|are|will|has|have|takes? place|starts?|begins?|opens?|runs?|returns?|falls?|kicks? off|(?:go|goes|comes?) (?:home|out)|resumes?|ends?|closes?|must|should|needs?
`;

export const CLOSURE_PHRASES = anyOf`
  no school|no classes|(?:school|cent(?:er|re)|nursery|preschool|kindergarten|club) (?:will be |is )?(?:closed|reopens|resumes)|early (?:dismissal|release|out)|we break up|(?:children|students|pupils) return|re-?opens?(?= on)|we will be closed
`;
export const TERM_PHRASES = anyOf`
  (?:first|last|final) day of \w+(?: \d)?|(?:half|1/2|minimum) day(?: of school)?|end of (?:the )?(?:term|year)(?: \d)?(?= (?:is|will|on))
`;

/** Noun phrases that never name an event. */
export const NON_EVENT_NOUNS = anyOf`
  child(?:ren)?|students?|pupils?|parents?|carers?|famil(?:y|ies)|everyone|staff|teachers?|class(?:es)?|school|topic|date|time|deadline|cost
  (?:year|grade|room|class) \d\w*|reception|kindergarten|(?:(?:next|this|last|following|same|whole|all|first|that|each|big|special|great|fun|full) )?(?:day|week|morning|afternoon|evening|night|term|year|event|one)
`;

export const SUBJECTS = anyOf`art|music|P\.?E\.?|gym|library|computers?|maths?|reading|writing|science|spanish|french|STEM`;

export const PLACE_NOUNS = anyOf`hall|gym|gymnasium|library|cafeteria|playground|field|oval|auditorium|classrooms?|church|room \d+|office|gate|park`;

/** Who an event is for. */
export const AUDIENCES = anyOf`
  (?:years?|yrs?|grades?|y|ks|p) ?[\dK]{1,2}(?: ?(?:[-–/&,]|and|to) ?y?\d{1,2})*|reception|nursery|EYFS|whole school|all (?:years|grades|students|classes)
`;

export const PUBLIC_HOLIDAYS = anyOf`
  (?:bank|public) holiday|good friday|easter (?:monday|sunday)|thanksgiving$|(?:king|queen)'s birthday
  (?:labou?r|memorial|veterans'?|presidents'?|columbus|independence|anzac|australia|boxing|christmas|new year's|MLK) day
`;
