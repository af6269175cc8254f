import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { EmptyState } from '@/components/design-system/EmptyState';
import { PaletteProvider, usePalette } from '@/contexts/PaletteContext';
import { useTranslate } from '@/hooks/useTranslate';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const t = useTranslate();
  const { colors, variables } = usePalette();
  return (
    <View className="flex-1" style={[variables, { backgroundColor: colors.page }]}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

/** Takes the root layout's place, so it brings its own palette. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <PaletteProvider>
      <Apology retry={retry} />
    </PaletteProvider>
  );
}
