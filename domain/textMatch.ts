const fold = (text: string) => text.normalize('NFC').toLowerCase();

/** A test of whether any of some texts contains what was typed into a search field, whatever the case. */
export function containing(query: string) {
  const wanted = fold(query.trim());
  return (...texts: (string | null | undefined)[]) => texts.some((text) => fold(text ?? '').includes(wanted));
}
