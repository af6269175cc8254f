import { reloadAppAsync } from 'expo';
import { openURL } from 'expo-linking';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform, View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { EmptyState } from '@/components/design-system/EmptyState';
import { PaletteProvider, usePalette } from '@/contexts/PaletteContext';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { useKeptAddress } from '@/hooks/useKeptAddress';
import { useTranslate } from '@/hooks/useTranslate';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const t = useTranslate();
  const { colors, variables } = usePalette();
  useBundledFonts();
  useKeptAddress();
  const isSite = Platform.OS === 'web';
  // A part of the site that failed to download is asked for again only by a reload.
  const startOver = isSite ? () => reloadAppAsync() : retry;

  return (
    <View className="flex-1" style={[variables, { backgroundColor: colors.page }]}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: startOver }}
      />
      {/* The page at this address may fail every time. */}
      {isSite && (
        <Button
          kind="link"
          label={t('common.missingPage.action')}
          className="mb-8 self-center"
          onPress={() => openURL('/')}
        />
      )}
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
