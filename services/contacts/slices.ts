import { SLICE_WIDTH } from '@/constants/contacts';
import type { Contact } from '@/types/contacts/contact';

/** Equals no digest of the server's, so that the slice is fetched again. */
export const PATCHED = '?';

export const sliceOf = ({ id }: Contact) => Math.floor(parseInt(id.slice(0, 2), 16) / SLICE_WIDTH);
