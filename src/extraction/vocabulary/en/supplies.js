import { anyOf } from '../../text/patterns';

/** Things that children bring. They confirm an unlabelled item; a labelled list needs none. */
export const SUPPLY_NOUNS = anyOf`
  lunch(?:es|box)?|snack|drink|bottle|water|fruit|morning tea|plate|cup|mug|spoon|bowl|food|can|tin
  hat|cap|coat|raincoat|jacket|waterproof|jumper|sweater|sweatshirt|fleece|shirt|shorts|trousers|pants|sock|glove|scarf|apron|smock
  clothes|clothing|costume|outfit|uniform|kit|pyjamas|pajamas|swimsuit|swimwear|trunks|bathers|togs|goggles|towel|underwear
  shoe|boot|gumboot|wellies|wellington|trainer|sneaker|sandal|slipper|helmet|glasses|sunglasses|umbrella
  bag|backpack|rucksack|box|shoebox|container|jar|blanket|rug|pillow|cushion|chair|mat|torch|flashlight|teddy|bear|toy|stuffed animal
  sunscreen|sun ?cream|sunblock|repellent|medication|medicine|inhaler|toothbrush|toothpaste|toiletries|tissue|wipe
  pen|pencil|case|crayon|marker|ruler|eraser|scissors|glue|stick|calculator|notebook|folder|binder|clipboard|paper|book|diary
  instrument|recorder|laptop|iPad|charger|headphones|camera|money|coin|cash|donation|envelope|card|ticket|photo|ID
  skate|mitten|mitt|toque|beanie|sunhat|hoodie|cardigan|blazer|tie|vest|top|leggings|jeans|joggers|tracksuit|snowsuit|layer|poncho|cagoule|anorak|gear|wear|suit|jersey|onesie|PJs|slippers
  plimsoll|pump|runner|jandal|thong|flip-?flop|cleat|shin (?:pad|guard)|mouth ?guard|gum ?shield|rash(?:ie| guard)|racquet|racket|bike|bicycle|scooter|ball|rope|sled
  sandwich(?:es)?|recess|juice|flask|thermos|cutlery|fork|knife|napkin|treat|candy|sweets|chocolate|cake|biscuit|cookie|pasta|cereal|vegetable|egg|apple|pumpkin
  sheet|pillowcase|duvet|soap|shampoo|deodorant|comb|(?:hair)?brush|nappy|nappies|diaper|spray|EpiPen|sanitiser|sanitizer|stuffie|lovey|basket|bucket|spade|trowel|tub|carton|tube|newspaper
  highlighter|sharpener|rubber|protractor|compass|dictionary|textbook|workbook|sketchbook|journal|planner|agenda|stationery|Chromebook|tablet|device|earbud|binoculars|(?:sheet|their|your) music|stand|valentine|gift
`;

/** A comma after one of these joins two modifiers of one item: "a warm, waterproof coat". */
export const ADJECTIVES = anyOf`
  large|small|big|clean|empty|old|warm|light|plain|sturdy|comfortable|healthy|named|labell?ed|full|filled|refillable|reusable|disposable|dry|spare|sensible|new|unwrapped|washed|nut-free
`;

/** Precedes the things to bring in a sentence. */
export const BRING_VERBS = anyOf`
  (?:needs?|have|has|required|expected) to (?:bring|pack|have|take(?= an? | their ))|(?:must|should)(?: also| all)? (?:have|(?:take|present|show)(?= an? | their | your ))|(?:items|things) to be brought|brings?(?: along| in| with (?:them|you))?|(?<!\b(?:a|the|per|each) )pack(?! of)|BYO
  send (?:your \w+|them|him|her|children|students)(?: (?:to school|in|along))?(?: in(?: [a-z-]+){1,3})? with|send(?! your (?:child|student))(?: in| along)?
  (?:will|'ll|all|also|only|just|children|students|pupils|kids|child|student|pupil|(?:camp|play|swimm|runn|danc|grad|perform|learn)ers?|participants?|they|you|everyone) (?:need|require)s?|comes?(?: to school)? (?:equipped )?with
  (?:sure|ensure)(?: that)? (?:(?:your|each|every|all) \w+|they|you|children|students|pupils) (?:has|have|brings?)|(?<=should |must |and )carry|(?<=\bwear\w* .{1,40} and )have|please (?:provide(?! (?:your \w+|them) with)|supply|donate)|(?<=(?:family|child|student|asked to) )(?:contributes?|donates?|provides?)|provide (?:your \w+|them) with
  (?:suggest|recommend|consider|be) (?:bringing|packing|sending)|(?:don't|do not) forget|remember
  (?<=\b(?:arrive|be at|be in|come|report)\b.{1,50})with(?= (?:an?|their|your) )
`;

/** Ends the list of things to bring in a sentence. */
export const LIST_TERMINATORS = anyOf`
  to (?!share)\w+|into|(?:that|all|the) day|on|by|for|from|so|as|because|since|if|when|which|that|but|in case|before|no later
  with (?:them|you|their name|your child)|each (?:day|week|morning)|every|this|next|tomorrow|today|please|too|in (?:the|school|class|(?:an?|their|your) (?:\w+ ){0,2}(?:bag|backpack|envelope|container|folder))|at|and (?:wear|be|come|arrive|meet|join|enjoy|remember|make|we|you|they|will|should|do|don't|leave|label|dress)
`;

export const NEGATIONS = anyOf`not(?! forget)|no need|never|\w+n't(?! forget)|cannot|we will|we'll|school will`;

export const EMPTY_VALUES = anyOf`none|nothing.*|n/?a|no .*|etc|tb[acd]|the following.*|following.*|these.*|it|them|this|see .*`;
