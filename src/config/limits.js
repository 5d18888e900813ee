export const BYTES_PER_MEGABYTE = 1024 * 1024;

// Text files and archives are held in memory while they are read.
export const MAX_TEXT_FILE_BYTES = 16 * BYTES_PER_MEGABYTE;
// An IGC record is short, so this is already 200,000 points, or two days at one a second.
export const MAX_IGC_FILE_BYTES = 8 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_BYTES = 150 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 2000;

// iOS reads a mail attachment into memory, and mail servers refuse larger ones.
export const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;

// With the screen off, Android delivers fixes in batches, so a warning can be this late.
export const BACKGROUND_BATCH_MILLIS = 10_000;

export const MAX_REGION_TILE_COUNT = 50_000;
export const MAX_SET_BOOKMARK_COUNT = 20_000;
export const MAX_BOOKMARK_PHOTO_COUNT = 10;

export const MIN_ROUTE_POINT_COUNT = 2;
export const MAX_ROUTE_POINT_COUNT = 10_000;
export const MAX_SIMPLIFIED_POINT_COUNT = 200;
export const MAX_TASK_POINT_COUNT = 100;
export const MAX_GATE_COUNT = 100;
export const MAX_RADIUS_M = 500_000;
// Also of a compressed task after it is inflated.
export const MAX_TASK_TEXT_BYTES = 1 * BYTES_PER_MEGABYTE;

// Slightly beyond the lowest and highest sea-level pressures on record.
export const MIN_QNH_HPA = 860;
export const MAX_QNH_HPA = 1090;
