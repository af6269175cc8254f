import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { returnToOrigin } from '@/lib/tabOrigins';

/** The screens of one tab, each of which draws its own bar. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} screenListeners={returnToOrigin} />;
}

type SplitStackProps = { list: ReactNode };

/** On a wide screen, keeps a tab's list beside its other screens. On a narrow one the tab's index shows the list. */
export function SplitStack({ list }: SplitStackProps) {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      {isWide && <View className="w-[350px] border-r border-outline">{list}</View>}
      <View className="flex-1">
        <PlainStack />
      </View>
    </View>
  );
}
