import { getChoseong } from 'es-hangul';

const OTHERS = '#';

// Korean order: Hangul, then Latin and the rest.
const collator = new Intl.Collator('ko', { numeric: true });

const sections = new Map<string, string>();

/** The heading that a name stands under: its initial consonant or its plain first letter. */
export function sectionOf([initial = '']: string) {
  let section = sections.get(initial);
  if (section === undefined) {
    const [letter = ''] = initial.normalize('NFD').toUpperCase();
    section = /\p{L}/u.test(initial) ? getChoseong(initial) || letter : OTHERS;
    sections.set(initial, section);
  }
  return section;
}

const compareSections = (a: string, b: string) => Number(a === OTHERS) - Number(b === OTHERS) || collator.compare(a, b);

// A collator is slow on a phone, so it orders only the sections. Within one, plain letters compare well enough.
const sortKeyOf = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();

export function sortedByName<Named extends { id: string; name: string }>(items: Named[]) {
  const order = [...new Set(items.map(({ name }) => sectionOf(name)))].sort(compareSections);
  const ranks = new Map(order.map((section, rank) => [section, rank]));
  return items
    .map((item) => ({ item, rank: ranks.get(sectionOf(item.name)) ?? 0, key: `${sortKeyOf(item.name)}\0${item.id}` }))
    .sort((a, b) => a.rank - b.rank || (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
}
