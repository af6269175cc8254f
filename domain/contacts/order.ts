import { getChoseong } from 'es-hangul';

const OTHERS = '#';
const MAY_BEAR_ACCENTS = /[^ -~가-힣]+/g;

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
  name.replace(MAY_BEAR_ACCENTS, (run) => run.normalize('NFD').replace(/[\u0300-\u036F]/g, '')).toLowerCase();

export function sortedByName<Named extends { id: string; name: string }>(items: Named[]) {
  const bySection = new Map<string, { item: Named; key: string }[]>();
  for (const item of items) {
    const section = sectionOf(item.name);
    if (!bySection.has(section)) bySection.set(section, []);
    bySection.get(section)?.push({ item, key: sortKeyOf(item.name) });
  }
  return [...bySection]
    .sort(([a], [b]) => compareSections(a, b))
    .flatMap(([, keyed]) =>
      keyed
        .sort((a, b) => ((a.key === b.key ? a.item.id < b.item.id : a.key < b.key) ? -1 : 1))
        .map(({ item }) => item),
    );
}
