import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { AboveKeyboard, FieldScroller } from './keyboard';

type PartProps = { children: ReactNode; className?: string };

export function Screen({ children }: Pick<PartProps, 'children'>) {
  return (
    <View className="flex-1 bg-page">
      <AboveKeyboard>{children}</AboveKeyboard>
    </View>
  );
}

/** A screen's scrolling content, as a column of readable width. */
export function ScreenBody({ children, className }: PartProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FieldScroller keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
      <View className={classes('w-full max-w-2xl grow gap-3 self-center p-4', className)}>{children}</View>
    </FieldScroller>
  );
}

/** Pinned below a screen's content, clear of the home bar. */
export function ScreenFooter({ children }: Pick<PartProps, 'children'>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-outline bg-card" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-2xl gap-3 self-center p-4">{children}</View>
    </View>
  );
}
