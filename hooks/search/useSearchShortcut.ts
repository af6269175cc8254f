/** Only a browser has keyboard shortcuts. */
export function useSearchShortcut() {}
