import type { ReactNode } from 'react';
import { View } from 'react-native';

type FileCardProps = { children: ReactNode };

export function FileCard({ children }: FileCardProps) {
  return <View className="w-72 max-w-full rounded-card bg-card">{children}</View>;
}
