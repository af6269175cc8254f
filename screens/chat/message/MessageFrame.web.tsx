import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Reply from 'lucide-react-native/icons/reply';
import { View } from 'react-native';
import { IconButton } from '@/components/design-system/IconButton';
import { useChat } from '@/hooks/chat/useChat';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { useThreadActions } from '../room/ThreadActions';
import type { MessageFrameProps } from './MessageFrame';

/** The message's actions appear beside it under the pointer, or when the keyboard reaches them. */
export function MessageFrame({ message: { id, roomId }, isOwn, children }: MessageFrameProps) {
  const t = useTranslate();
  const { openMenu, reply } = useThreadActions();
  const canWrite = useChat(({ rooms }) => !rooms[roomId]?.readOnly);
  const isWide = useIsWide();
  const direction = isOwn ? 'flex-row-reverse' : 'flex-row';
  // The buttons reach into the thread's margin, which leaves a small phone more for the message.
  const overhang = isOwn ? '-ml-3' : '-mr-3';

  return (
    <View className={classes('group w-full items-center', direction)}>
      {children}
      <View
        className={classes(
          'h-0 items-center opacity-0 focus-within:opacity-100 group-hover:opacity-100',
          direction,
          overhang,
        )}
      >
        {isWide && canWrite && (
          <IconButton icon={Reply} tone="secondary" label={t('chat.message.replyToThis')} onPress={() => reply(id)} />
        )}
        <IconButton icon={Ellipsis} tone="secondary" label={t('chat.message.actions')} onPress={() => openMenu(id)} />
      </View>
    </View>
  );
}
