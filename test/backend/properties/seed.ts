import { seededRandom } from '../../support/random';

/** The same cases at every run, unless `SEED` asks for others. */
export const randomFor = (name) => seededRandom(`${process.env.SEED ?? 'madang'} ${name}`);
