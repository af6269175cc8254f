/** A browser has none. The screens offer files instead. */
export const realAddressBook = undefined;
