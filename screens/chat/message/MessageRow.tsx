import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { usePerson } from '@/hooks/chat/useChat';
import { useReaders } from '@/hooks/chat/useReaders';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import type { MessagePlace } from '../room/threadRows';
import { nameOf } from '../wording';
import { DeliveryNote } from './DeliveryNote';
import { DayDivider, NewMessagesLine, NoticeLine } from './Dividers';
import { MessageBody } from './MessageBody';

/** Messages in a run that have got equally far share the note under the last of them. */
function OwnMessage({ message, nextInRun }: Pick<MessagePlace, 'message' | 'nextInRun'>) {
  const t = useTranslate();
  const count = useReaders(message).length;
  const nextCount = useReaders(nextInRun ?? message).length;
  const status = count > 0 ? t('chat.status.readBy', { count }) : t('chat.status.sent');
  return (
    <View className="items-end gap-1">
      <MessageBody isOwn message={message} />
      {(!nextInRun || nextCount !== count) && (
        <DeliveryNote
          icon={count > 0 ? CheckCheck : Check}
          text={`${status} · ${formatDate(t, message.sentAt, 'time')}`}
        />
      )}
    </View>
  );
}

function ReceivedMessage({ message, opensRun }: Pick<MessagePlace, 'message' | 'opensRun'>) {
  const t = useTranslate();
  const user = useUser();
  const sender = usePerson(message.senderId);
  return (
    <View className="flex-row gap-2.5">
      <View className="w-9">{opensRun && <PersonAvatar person={sender} size={36} />}</View>
      <View className="flex-1 items-start">
        {opensRun && (
          <View className="max-w-full flex-row items-center gap-1.5 pb-1">
            <AppText variant="detail" weight="semibold" numberOfLines={1} className="shrink">
              {nameOf(t, sender)}
            </AppText>
            {sender && isExternal(sender, user) && <ExternalTag />}
            <AppText variant="caption" tone="secondary" className="shrink-0">
              {formatDate(t, message.sentAt, 'time')}
            </AppText>
          </View>
        )}
        <MessageBody isOwn={false} message={message} />
      </View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow(place: MessagePlace) {
  const { message, opensDay, opensRun, opensNew, isTarget } = place;
  const isOwn = message.senderId === useUser().id;

  function renderMessage() {
    if (message.notice) return <NoticeLine message={message} />;
    return isOwn ? <OwnMessage {...place} /> : <ReceivedMessage {...place} />;
  }

  return (
    <View testID={message.notice ? 'notice' : 'message'} className={opensRun ? 'pt-2' : 'pt-0'}>
      <View className="px-4">
        {opensDay && <DayDivider message={message} />}
        {opensNew && <NewMessagesLine />}
      </View>
      <View className={classes('px-4 py-0.5', isTarget ? 'bg-external-wash' : 'bg-page')}>{renderMessage()}</View>
    </View>
  );
});
