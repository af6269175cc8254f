import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';

type TabSceneProps = { children: ReactNode };

/** A tablet has no tab bar below its lists and panels, so this keeps them all clear of the home bar. */
export function TabScene({ children }: TabSceneProps) {
  const insets = useSafeAreaInsets();
  const cleared = useIsWide() ? insets.bottom : 0;
  const remaining = useMemo(() => ({ ...insets, bottom: insets.bottom - cleared }), [insets, cleared]);
  return (
    <View className="flex-1" style={{ paddingBottom: cleared }}>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
