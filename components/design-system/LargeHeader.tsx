import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';

type LargeHeaderProps = {
  title: string;
  actions?: ReactNode;
  /** Search, segments and chips. */
  children?: ReactNode;
};

export function LargeHeader({ title, actions, children }: LargeHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-outline bg-card" style={{ paddingTop: top }}>
      <View className="gap-3 px-5 pb-3 pt-4">
        <View className="min-h-11 flex-row items-center gap-3">
          <AppText role="heading" variant="title" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}
