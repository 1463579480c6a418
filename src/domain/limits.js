// The server enforces the same limits. Lengths count Unicode code points.

const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_GARAGE_NAME_LENGTH = 60;
export const MAX_RACE_NUMBER_LENGTH = 4;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

/** Specs per vehicle, steps per checklist, and parts per service entry or task. */
export const MAX_LIST_LENGTH = 200;

export const MIN_VEHICLE_YEAR = 1900;
export const MAX_MILEAGE = 2_000_000;
export const MAX_REPEAT_MONTHS = 120;

/** Exclusive bound on the magnitude of quantities and money. */
export const DECIMAL_LIMIT = 10_000_000;
export const MAX_DECIMAL_PLACES = 4;

export const MAX_IMPORT_ROWS = 2000;
export const MAX_CSV_BYTES = 5 * MEGABYTE;

export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_PHOTOS_PER_VEHICLE = 50;
export const MAX_PHOTOS_PER_ENTRY = 10;
