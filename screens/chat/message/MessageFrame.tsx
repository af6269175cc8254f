import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import type { Message } from '@/types/chat';
import { useThreadActions } from '../room/ThreadActions';

export type MessageFrameProps = { message: Message; isOwn: boolean; children: ReactNode };

/** Puts a message on its side of the thread. Beside it, a screen reader finds what others reach by a long press. */
export function MessageFrame({ message, isOwn, children }: MessageFrameProps) {
  const t = useTranslate();
  const { openMenu } = useThreadActions();
  return (
    <View className={classes('w-full', isOwn ? 'flex-row-reverse' : 'flex-row')}>
      {children}
      <View
        accessible
        role="button"
        aria-label={t('chat.message.actions')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => openMenu(message.id)}
        className="w-8"
      />
    </View>
  );
}
