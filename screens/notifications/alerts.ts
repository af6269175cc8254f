import { eventPath } from '@/domain/calendar/paths';
import { alertKindOf } from '@/domain/notifications';
import type { PushNotification } from '@/lib/device/DevicePush';
import type { Translate } from '@/lib/i18n';
import type { ChatState } from '@/stores/chat/state';
import type { Message } from '@/types/chat';
import type { AlertKind } from '@/types/notifications';
import { nameOf, summaryOf } from '../chat/wording';

/** `text` is the part that the user may choose to hide. */
type Alert = { kind: AlertKind; heading: string; text: string };

export function pathOf(notification: PushNotification) {
  if ('message' in notification) return `/chats/${notification.message.roomId}`;
  return notification.news.kind === 'cancellation' ? '/calendar' : eventPath(notification.news);
}

function messageAlert(t: Translate, message: Message, { userId, rooms, people }: ChatState): Alert | undefined {
  const room = rooms[message.roomId];
  if (!room || room.muted || message.notice || message.senderId === userId) return undefined;
  const kindInGroup = message.mentionIds?.includes(userId) ? 'mention' : 'group';
  return {
    kind: room.type === 'direct' ? 'direct' : kindInGroup,
    heading: t('notifications.alerts.message', { name: nameOf(t, people[message.senderId]) }),
    text: [room.title, summaryOf(t, message, people)].filter(Boolean).join(': '),
  };
}

/** Undefined for what never alerts: one's own messages, notices and muted rooms. */
export function alertFor(t: Translate, notification: PushNotification, chat: ChatState): Alert | undefined {
  if ('message' in notification) return messageAlert(t, notification.message, chat);
  const { news } = notification;
  const heading = t(`notifications.alerts.${news.kind}`, { name: news.senderName });
  return { kind: alertKindOf(news), heading, text: news.title };
}
