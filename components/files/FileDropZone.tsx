import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';

export type FileDropZoneProps = {
  /** Called with at least one file, and none that is too large. Without it the zone takes nothing. */
  onFiles?(files: LocalFile[]): void;
  children: ReactNode;
};

/** Fills its parent. Only in a browser can files be dropped on it or pasted into it. */
export function FileDropZone({ children }: FileDropZoneProps) {
  return <View className="flex-1">{children}</View>;
}
