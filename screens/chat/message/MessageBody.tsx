import { Pressable, View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { DownloadRow } from '@/components/files/DownloadRow';
import { Thumbnail } from '@/components/files/Thumbnail';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { menuTriggers } from '@/lib/menuTriggers';
import type { Message } from '@/types/chat';
import { CardInMessage } from '../../cards/CardInMessage';
import { useThreadActions } from '../room/ThreadActions';
import { Bubble } from './Bubble';
import { FileCard } from './FileCard';
import { MessageFrame } from './MessageFrame';
import { Reactions } from './Reactions';

type MessageBodyProps = { message: Message; isOwn: boolean };

/** All that a stored message holds. */
export function MessageBody({ message, isOwn }: MessageBodyProps) {
  const t = useTranslate();
  const { openMenu, jumpTo } = useThreadActions();
  const { attachment, card, reactions = [] } = message;
  const triggers = menuTriggers(() => openMenu(message.id));

  if (message.status === 'deleted') {
    return (
      <View className="rounded-control border border-outline px-3 py-2">
        <AppText tone="secondary">{t('chat.message.deleted')}</AppText>
      </View>
    );
  }
  return (
    <>
      <MessageFrame message={message} isOwn={isOwn}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          {...triggers}
          className={classes(
            'max-w-2xl shrink gap-1 web:cursor-auto web:outline-none',
            isOwn ? 'items-end' : 'items-start',
          )}
        >
          <Bubble content={message} isOwn={isOwn} onOpenQuote={jumpTo} onLongPress={triggers.onLongPress} />
          {card && (
            <CardInMessage
              key={message.id}
              card={card}
              roomId={message.roomId}
              isOwn={isOwn}
              onLongPress={triggers.onLongPress}
            />
          )}
          {attachment?.kind === 'image' && <Thumbnail attachment={attachment} onLongPress={triggers.onLongPress} />}
          {attachment?.kind === 'file' && (
            <FileCard>
              <DownloadRow attachment={attachment} />
            </FileCard>
          )}
        </Pressable>
      </MessageFrame>
      {reactions.length > 0 && <Reactions message={message} />}
    </>
  );
}
