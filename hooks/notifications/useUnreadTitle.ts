/** Only a browser has a tab with a title. */
export function useUnreadTitle() {}
