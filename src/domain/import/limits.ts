export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to the picked file, and to the inflated entries of an archive in total. */
export const MAX_FILE_MEGABYTES = 50;
export const MAX_ROW_COUNT = 50_000;
/** A backup holds every record type, so it can exceed the limit of a place file. */
export const MAX_BACKUP_MEGABYTES = 200;
