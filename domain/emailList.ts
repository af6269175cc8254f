const QUOTED_NAME = /"[^"@]*"/g;
const ADDRESS = /[^\s<>"()]*@[^\s<>"()]*/g;

/**
 * The addresses in a pasted list, however it is separated, with names such as `Mina Kim <mina@…>` dropped.
 * An entry that holds no address is kept whole, so that it is reported and not lost.
 */
export function splitEmailList(text: string) {
  const entries = text
    .replace(QUOTED_NAME, '')
    .split(/[\r\n,;]+/)
    .flatMap((entry): string[] => entry.match(ADDRESS) ?? [entry.trim()]);
  return [...new Set(entries.filter(Boolean))];
}
