import { I18n } from 'i18n-js';
import { catalogFor, type TextKey } from '@/constants/translations';
import type { Language } from '@/constants/translations/bilingual';
import { fillPlaceholders, type TextValues } from '@/domain/placeholders';
import { reasonOf } from './api/failures';

const i18n = new I18n({ en: catalogFor('en'), ko: catalogFor('ko') });
i18n.interpolate = fillPlaceholders;

export type Translate = {
  (key: TextKey, values?: TextValues): string;
  language: Language;
  /** What to tell the user about something that a call threw. */
  failure(error: unknown): string;
};

function translatorFor(language: Language): Translate {
  const t = (key: TextKey, values?: TextValues) => i18n.t(key, { ...values, locale: language });
  return Object.assign(t, { language, failure: (error: unknown) => t(`errors.${reasonOf(error)}`) });
}

export const translators: Record<Language, Translate> = { en: translatorFor('en'), ko: translatorFor('ko') };
