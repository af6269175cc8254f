import { getLocales } from 'expo-localization';
import { LANGUAGES } from '@/constants/translations/bilingual';
import { translators } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';

const systemLanguage =
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? 'en';

export function useTranslate() {
  const chosen = usePreferences((preferences) => preferences.language);
  return translators[chosen === 'system' ? systemLanguage : chosen];
}
