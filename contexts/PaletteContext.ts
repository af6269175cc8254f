import createContextHook from '@nkzw/create-context-hook';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/tokens';
import { usePreferences } from '@/stores/preferences';

export const [PaletteProvider, usePalette] = createContextHook(function usePaletteValue() {
  const system = useColorScheme();
  const chosen = usePreferences((preferences) => preferences.appearance);
  const isDark = (chosen === 'system' ? system : chosen) === 'dark';

  return useMemo(() => {
    const colors = isDark ? PALETTES.dark : PALETTES.light;
    /** A style that gives the colour classes their values, for all views below the one that wears it. */
    const variables = vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])));
    return { isDark, colors, variables };
  }, [isDark]);
});
