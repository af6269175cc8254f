import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Tag } from '@/components/design-system/Tag';
import { useChat } from '@/hooks/chat/useChat';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDay } from '@/lib/dates';
import type { Message } from '@/types/chat';
import { summaryOf } from '../wording';

type DividerProps = { message: Message };

export function DayDivider({ message }: DividerProps) {
  const t = useTranslate();
  const now = useNow();
  return (
    <View className="items-center pb-3">
      <Tag label={describeDay(t, message.sentAt, now)} />
    </View>
  );
}

export function NewMessagesLine() {
  const t = useTranslate();
  return (
    <View className="flex-row items-center gap-3 pb-3">
      <View className="h-px flex-1 bg-link" />
      <AppText variant="caption" weight="semibold" tone="link">
        {t('chat.room.newMessages')}
      </AppText>
      <View className="h-px flex-1 bg-link" />
    </View>
  );
}

export function NoticeLine({ message }: DividerProps) {
  const t = useTranslate();
  const words = useChat(({ people }) => summaryOf(t, message, people));
  return (
    <AppText variant="detail" tone="secondary" className="py-1 text-center">
      {words}
    </AppText>
  );
}
