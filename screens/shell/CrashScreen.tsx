import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform, View } from 'react-native';
import { EmptyState } from '@/components/design-system/EmptyState';
import { PaletteProvider, usePalette } from '@/contexts/PaletteContext';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { useTranslate } from '@/hooks/useTranslate';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const t = useTranslate();
  const { colors, variables } = usePalette();
  useBundledFonts();
  // A part of the site that failed to download is asked for again only by a reload.
  const startOver = Platform.OS === 'web' ? () => reloadAppAsync() : retry;

  return (
    <View className="flex-1" style={[variables, { backgroundColor: colors.page }]}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: startOver }}
      />
    </View>
  );
}

/** Takes the root layout's place, so it brings its own palette and fonts. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <PaletteProvider>
      <Apology retry={retry} />
    </PaletteProvider>
  );
}
