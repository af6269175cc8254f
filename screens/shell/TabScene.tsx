import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';

type TabSceneProps = { children: ReactNode };

export function TabScene({ children }: TabSceneProps) {
  const insets = useSafeAreaInsets();
  // A tablet has no tab bar below its lists and panels, so this keeps them all clear of the home bar.
  const cleared = useIsWide() ? insets.bottom : 0;
  const remaining = useMemo(() => ({ ...insets, bottom: insets.bottom - cleared }), [insets, cleared]);
  // A browser keeps the other tabs beneath the open one, where the Tab key would still reach them.
  const inert = !useIsFocused();

  return (
    <View className="flex-1" style={{ paddingBottom: cleared }} {...{ inert }}>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
