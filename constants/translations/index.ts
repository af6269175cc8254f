import type { Language, Plural } from './bilingual';
import { errorTexts } from './errors';
import { screenTexts } from './screens';

export const catalogFor = <L extends Language>(language: L) => ({
  ...screenTexts(language),
  errors: errorTexts(language),
});

/** The dotted path of every text in a tree of translations. */
export type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<ReturnType<typeof catalogFor<'en'>>>;
