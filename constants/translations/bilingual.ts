export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Plural = { one: string; other: string };

/** Korean has no plural forms, so one string answers for an English pair. */
type Korean<English> = {
  [Key in keyof English]: English[Key] extends string | Plural ? string : Korean<English[Key]>;
};

/** Pairs the two languages, so that a key missing from either fails the type check. */
export function bilingual<English>(texts: { en: English; ko: Korean<NoInfer<English>> }) {
  return texts;
}
