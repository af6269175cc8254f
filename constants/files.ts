/** 50 MB, inclusive. */
export const MAX_FILE_BYTES = 52_428_800;
export const UNKNOWN_MIME = 'application/octet-stream';
