/** Lengths count user-perceived characters (grapheme clusters). */
export const MAX_CHILD_NAME_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_TITLE_LENGTH = 60;
export const MAX_SUPPLY_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

export const MAX_SUPPLY_COUNT = 30;
export const MAX_CANDIDATE_COUNT = 30;

/** Review flags a candidate whose confidence is below this value. */
export const LOW_CONFIDENCE_THRESHOLD = 0.5;
