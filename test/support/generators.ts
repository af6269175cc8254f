const PIECES = [
  ...['Kim', '민아', '똠', '😀', 'é', '1984', '007', '1E5', 'TRUE', 'x'.repeat(40), '가'.repeat(30), ' ', '  ', '\t'],
  ...[',', ';', ':', '"', "'", '\\', '\\n', '=', '+', '-', '@', '<b>', '&amp;', '=0D', '_x000A_', '^n', ' ::: '],
];
const LINE_PIECES = ['\n', '\n ', '\n\n', '\nEND:VCARD', '\nEND:VEVENT'];

export const several = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Text made of whatever means something in one of the file formats. It is never blank. */
export function awkwardText({ below, pick }, maxLength, { lines = false } = {}) {
  const pieces = several(1 + below(6), () => pick(lines ? [...PIECES, ...LINE_PIECES] : PIECES));
  return [...pieces.join('')].slice(0, maxLength).join('').trim() || 'Kim';
}

const SPLICED = [
  '',
  '\0',
  '\r\n',
  '\r\n ',
  '"',
  ';',
  ':',
  '=',
  '\\',
  '-1',
  '0',
  '99999999999',
  '\ufeff',
  '<',
  'BEGIN:',
];

/** A copy with a few bytes changed, dropped, repeated or added, or with its end cut off. */
export function mutateBytes({ below, pick }, original) {
  let bytes = Buffer.from(original);
  for (let count = 1 + below(4); count > 0 && bytes.length > 0; count--) {
    const [at, length] = [below(bytes.length), 1 + below(40)];
    const [before, rest] = [bytes.subarray(0, at), bytes.subarray(at)];
    const endings = [
      [Buffer.of(below(256)), rest.subarray(1)],
      [Buffer.from(String(below(10))), rest.subarray(1)],
      [Buffer.from(pick(SPLICED)), rest.subarray(below(2))],
      [rest.subarray(length)],
      [rest.subarray(0, length), rest],
      [rest.subarray(0, below(8) ? rest.length : 0)],
    ];
    bytes = Buffer.concat([before, ...pick(endings)]);
  }
  return bytes;
}

const ODD_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  '',
  '\0',
  '\ud800',
  'x'.repeat(3000),
  [],
  [null],
  {},
];

/** A copy in which one value, at any depth, is an odd one. */
export function mutateJson(random, value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || random.below(10) === 0) return random.pick(ODD_VALUES);
  const key = random.pick(keys);
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: mutateJson(random, value[key]) });
}
