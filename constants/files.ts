/** 50 MB, inclusive. */
export const MAX_FILE_BYTES = 52_428_800;
export const UNKNOWN_MIME = 'application/octet-stream';

/** What a user can say that an imported file is written in. UTF-16 needs no saying in a calendar file. */
export const TEXT_ENCODINGS = ['UTF-8', 'EUC-KR', 'windows-1252', 'Shift_JIS', 'GB18030', 'Big5'] as const;
