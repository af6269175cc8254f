import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { LANGUAGES, type Language } from '@/constants/translations/bilingual';
import { translators } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';

const readSystemLanguage = () =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? 'en';

const useSystemLanguage = create(readSystemLanguage);
// Android changes its language without restarting the app.
AppState.addEventListener('change', () => useSystemLanguage.setState(readSystemLanguage()));

const translatorFor = (chosen: Language | 'system', system: Language) =>
  translators[chosen === 'system' ? system : chosen];

export function useTranslate() {
  const chosen = usePreferences((preferences) => preferences.language);
  return translatorFor(chosen, useSystemLanguage());
}

/** For code that runs outside a render. */
export const currentTranslator = () => translatorFor(usePreferences.getState().language, useSystemLanguage.getState());
