/** The words of a query, the longest first. A message must contain them all. */
export const termsOf = (query: string) =>
  [...new Set(query.normalize('NFC').match(/\S+/g))].sort((a, b) => b.length - a.length);
