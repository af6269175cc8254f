import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Tag } from '@/components/design-system/Tag';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { usePerson } from '@/hooks/chat/useChat';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { describeDay, formatDate } from '@/lib/dates';
import type { Message } from '@/types/chat';
import { Bubble } from './Bubble';
import { DeliveryNote } from './DeliveryNote';

type MessageRowProps = {
  message: Message;
  opensDay: boolean;
  /** The first of several in a row from one sender; only it shows who that is. */
  opensRun: boolean;
};

function DayDivider({ sentAt }: Pick<Message, 'sentAt'>) {
  const t = useTranslate();
  const now = useNow();
  return (
    <View className="items-center pb-3">
      <Tag label={describeDay(t, sentAt, now)} />
    </View>
  );
}

function OwnMessage({ message }: Pick<MessageRowProps, 'message'>) {
  const t = useTranslate();
  return (
    <View className="gap-1">
      <Bubble isOwn text={message.text ?? ''} />
      <DeliveryNote icon={Check} text={`${t('chat.status.sent')} · ${formatDate(t, message.sentAt, 'time')}`} />
    </View>
  );
}

function ReceivedMessage({ message, opensRun }: Omit<MessageRowProps, 'opensDay'>) {
  const t = useTranslate();
  const user = useUser();
  const sender = usePerson(message.senderId);
  return (
    <View className="flex-row gap-2.5">
      <View className="w-9">{opensRun && <PersonAvatar person={sender} size={36} />}</View>
      <View className="flex-1 gap-1">
        {opensRun && (
          <View className="flex-row items-center gap-1.5">
            <AppText variant="detail" weight="semibold" numberOfLines={1} className="shrink">
              {sender?.displayName}
            </AppText>
            {sender && isExternal(sender, user) && <ExternalTag />}
            <AppText variant="caption" tone="secondary" className="shrink-0">
              {formatDate(t, message.sentAt, 'time')}
            </AppText>
          </View>
        )}
        <Bubble isOwn={false} text={message.text ?? ''} />
      </View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow({ message, opensDay, opensRun }: MessageRowProps) {
  const isOwn = message.senderId === useUser().id;
  return (
    <View testID="message" className={classes('px-4', opensRun ? 'pt-3' : 'pt-1')}>
      {opensDay && <DayDivider sentAt={message.sentAt} />}
      {isOwn ? <OwnMessage message={message} /> : <ReceivedMessage message={message} opensRun={opensRun} />}
    </View>
  );
});
