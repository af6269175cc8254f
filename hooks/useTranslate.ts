import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { LANGUAGES } from '@/constants/translations/bilingual';
import { translators } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';

const readSystemLanguage = () =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? 'en';

const useSystemLanguage = create(readSystemLanguage);
// Android changes its language without restarting the app.
AppState.addEventListener('change', () => useSystemLanguage.setState(readSystemLanguage()));

export function useTranslate() {
  const systemLanguage = useSystemLanguage();
  const chosen = usePreferences((preferences) => preferences.language);
  return translators[chosen === 'system' ? systemLanguage : chosen];
}
