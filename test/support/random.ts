import { hash } from 'node:crypto';

/** Choices that are the same for the same seed. */
export function seededRandom(seed) {
  let draws = 0;
  const below = (limit) => hash('sha1', `${seed} ${draws++}`, 'buffer').readUInt32BE() % limit;
  return { below, pick: (items) => items[below(items.length)] };
}
