/** Only a browser has an address to keep. */
export function useKeptAddress() {}
