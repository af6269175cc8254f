import { Stack, useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { usePlainAddress } from '@/hooks/usePlainAddress';
import { classes } from '@/lib/classes';
import { returnToOrigin } from '@/lib/tabOrigins';

function SiteScreen({ children }: { children: ReactNode }) {
  usePlainAddress();
  return <View className={classes('flex-1 bg-page', !useIsFocused() && 'invisible')}>{children}</View>;
}

const STACK_LOOK = Platform.select<ComponentProps<typeof Stack>>({
  default: { screenOptions: { headerShown: false } },
  // Under an opaque screen, the one below has no layout. Its list would lose its place, and draw every row that it has.
  web: {
    screenOptions: { headerShown: false, presentation: 'transparentModal' },
    screenLayout: ({ children }) => <SiteScreen>{children}</SiteScreen>,
  },
});

/** The screens of one tab, each of which draws its own bar. */
export function PlainStack() {
  return <Stack {...STACK_LOOK} screenListeners={returnToOrigin} />;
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
