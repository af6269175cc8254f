import { sql, type SQL } from 'drizzle-orm';

/** What of a message a search reads. Each field's grams have a seed of their own, so one filter serves both. */
export type Field = { text: SQL; seed: number };

const fileName = sql`attachment ->> 'name'`;

export const WHOLE_MESSAGE: Field = { text: sql`concat_ws(' ', text, ${fileName})`, seed: 0x411c9dc5 };
export const FILE_NAME: Field = { text: fileName, seed: 0x2545f491 };
