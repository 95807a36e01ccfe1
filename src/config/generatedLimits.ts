// Generated from server/openapi.json. Do not edit.
export const MAX_CARD_USES = 100;
export const MAX_CLOSED_DATES = 366;
export const MAX_COMPANIONS_PER_TICKET = 3;
export const MAX_DURATION_MINUTES = 720;
export const MAX_ISSUE_LIMIT = 1000000;
export const MAX_LINE_COUNT = 20;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_OPENING_INTERVALS = 28;
export const MAX_PHONE_LENGTH = 32;
export const MAX_PRICE_CENTS = 10000000;
export const MAX_SEARCH_LENGTH = 80;
export const MAX_SERVICES_PER_TICKET = 3;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_TOPUP_CENTS = 200000;
export const MAX_WAITING_COUNT = 500;
export const MIN_TOPUP_CENTS = 1000;
