import { SECOND } from '@/constants/time';

const FIRST_MS = SECOND / 2;
const LONGEST_MS = 15 * SECOND;

/** Doubles with each failure. The random part keeps clients that failed together from returning together. */
export const backoffMs = (failures: number) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
