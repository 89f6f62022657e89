export const MIN_WEIGHT = 1;
export const MAX_WEIGHT = 10;
export const MIN_RATING = 0;
export const MAX_RATING = 100;
export const RATING_STEP = 5;

export const MAX_POSITION_TITLE_LENGTH = 60;
export const MAX_FACET_NAME_LENGTH = 40;
export const MAX_FACET_TEXT_LENGTH = 500;
export const MAX_PERSON_NAME_LENGTH = 80;
export const MAX_EXTERNAL_ID_LENGTH = 80;
export const MAX_TEAM_LENGTH = 80;
export const MAX_PERIOD_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_WORKSPACE_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_VOID_REASON_LENGTH = 500;

export const SIGN_IN_CODE_LENGTH = 6;
export const JOIN_CODE_LENGTH = 8;

export const MAX_PROFILE_FACET_COUNT = 50;
export const MAX_PERSON_COUNT = 20000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ROSTER_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_JSON_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
