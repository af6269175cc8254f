import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import type { MessageExtras } from '@/types/chat';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

type BubbleProps = {
  content: MessageExtras & { roomId: string; text?: string | null };
  isOwn: boolean;
  onOpenQuote?(seq: number): void;
  /** For its links and its quote, which take the touch from the message. */
  onLongPress?(): void;
};

/** A message's quote and text, if it has either. */
export function Bubble({
  content: { roomId, text, replyToId, mentionIds, editedAt },
  isOwn,
  onOpenQuote,
  onLongPress,
}: BubbleProps) {
  const t = useTranslate();
  if (!text && !replyToId) return null;
  return (
    <View className={classes('max-w-full gap-1 rounded-control px-3 py-2.5', isOwn ? 'bg-filled' : 'bg-card')}>
      {!!replyToId && (
        <Quote roomId={roomId} quotedId={replyToId} isOnFilled={isOwn} onOpen={onOpenQuote} onLongPress={onLongPress} />
      )}
      {!!text && <MessageText text={text} mentionIds={mentionIds} isOwn={isOwn} onLongPress={onLongPress} />}
      {!!editedAt && (
        <AppText variant="caption" tone={isOwn ? 'on-filled' : 'quiet'}>
          {t('chat.message.edited')}
        </AppText>
      )}
    </View>
  );
}
