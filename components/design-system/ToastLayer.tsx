import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type ToastLayerProps = {
  /** How far down the screen it stands. */
  offset: number;
  children: ReactNode;
};

export function ToastLayer({ offset, children }: ToastLayerProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute w-full max-w-md self-center px-4" style={{ top: top + offset }}>
      {children}
    </View>
  );
}
