/** The version of the wire contract that this app speaks. It sends this with every request. */
export const APP_VERSION = 1;
export const APP_VERSION_HEADER = 'madang-app-version';

/** Raise this only with a change that older apps cannot follow: they then ask to be updated. */
export const OLDEST_APP_VERSION = 1;
export const UPDATE_REQUIRED = 426;

/** Part of the key of all that is kept on a device for a user. Whoever raises it must carry their `own` records over. */
export const STORAGE_VERSION = 1;
