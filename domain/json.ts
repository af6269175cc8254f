import type * as z from 'zod';

/** Undefined when the text is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Undefined when the text is not JSON of this shape. */
export const parseJsonAs = <Value>(schema: z.ZodType<Value>, text: string | null) =>
  schema.safeParse(parseJson(text)).data;
