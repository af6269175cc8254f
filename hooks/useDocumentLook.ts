import { useEffect } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import { useTranslate } from './useTranslate';

/** Tells a browser the page's language and scheme, for screen readers, scroll bars and autofill. */
export function useDocumentLook() {
  const { language } = useTranslate();
  const { isDark } = usePalette();

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [language, isDark]);
}
