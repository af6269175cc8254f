import iconv from 'iconv-lite';
import { TEXT_ENCODINGS } from '@/constants/files';
import type { Reading } from '@/types/calendar';

export const UNREADABLE_CHARACTER = '\uFFFD';

const BEYOND_ASCII = /[\x80-\xff]/;
const TELLING_PART = /[^:]{0,30}[\x80-\xff].*/;
const LINES_SAMPLED = 3;
const SAMPLE_LENGTH = 80;

/** The ways to read a file that is not in Unicode. A few short titles are too little to guess from, so its user chooses. */
export function readingsOf(bytes: Buffer): Reading[] {
  const lines = bytes.toString('latin1').split(/[\r\n]+/);
  const doubtful = [...new Set(lines.filter((line) => BEYOND_ASCII.test(line)))];
  const titles = doubtful.filter((line) => /^SUMMARY[;:]/i.test(line));
  const sampled = (titles.length > 0 ? titles : doubtful).slice(0, LINES_SAMPLED);
  const excerpt = Buffer.from(sampled.map((line) => TELLING_PART.exec(line)?.[0]).join(', '), 'latin1');

  return TEXT_ENCODINGS.flatMap((encoding) => {
    const text = iconv.decode(excerpt, encoding);
    return text.includes(UNREADABLE_CHARACTER) ? [] : { encoding, sample: text.slice(0, SAMPLE_LENGTH) };
  });
}
