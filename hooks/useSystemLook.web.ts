import { useEffect } from 'react';
import { usePalette } from '@/contexts/PaletteContext';
import { useTranslate } from './useTranslate';

/** Tells a browser the page's language and scheme, for screen readers, scroll bars and autofill. */
export function useSystemLook() {
  const { language } = useTranslate();
  const { isDark } = usePalette();

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [language, isDark]);
}
