/** Lengths count code points after NFC. */
export const CONTACT_LIMITS = {
  phoneLength: 60,
  lineLength: 200,
  addressLength: 500,
  memoLength: 5000,
  furtherValues: 20,
  groupsPerContact: 100,
  groupsPerHolder: 300,
  perPage: 200,
  createdPerCall: 250,
  idsPerCall: 10_000,
  fileRows: 50_000,
  unpackedBytes: 200 * 1024 * 1024,
} as const;

export const CONTACT_TYPES = ['person', 'individualBusiness', 'corporation'] as const;

const BUSINESS_FIELDS = ['representative', 'businessNumber', 'industry', 'address'] as const;
const MORE_BUSINESS_FIELDS = ['phone', 'email', 'memo'] as const;

/** What the editor shows for each type: at once, and under "More details". */
export const FIELDS_BY_TYPE = {
  person: { main: ['name', 'phone', 'email', 'orgName'], more: ['title', 'morePhones', 'moreEmails', 'memo'] },
  individualBusiness: { main: ['name', ...BUSINESS_FIELDS], more: MORE_BUSINESS_FIELDS },
  corporation: { main: ['name', 'orgName', ...BUSINESS_FIELDS], more: MORE_BUSINESS_FIELDS },
} as const;

export const LINKABLE_FIELDS = ['name', 'title', 'phone', 'email'] as const;

/** A user's contacts are revalidated in this many slices, each a range of ids. The database's triggers know it too. */
export const BOOK_SLICES = 64;
/** How many values of an id's first byte a slice spans. */
export const SLICE_WIDTH = 256 / BOOK_SLICES;
