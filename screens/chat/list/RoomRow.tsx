import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Avatar } from '@/components/design-system/Avatar';
import { CountBadge } from '@/components/design-system/CountBadge';
import { Touchable } from '@/components/design-system/Touchable';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { outsidersIn, partnerIn, titleOf, type Viewpoint } from '@/domain/chat/rooms';
import { useRoom, useViewpoint } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { shortStamp } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import type { HeldRoom } from '@/stores/chat/heldRoom';

function previewOf(t: Translate, room: HeldRoom, { userId, people }: Viewpoint) {
  const last = room.thread.at(-1);
  if (!last) return t('chat.room.emptyTitle');
  const text = (last.text ?? '').replace(/\s+/g, ' ');
  if (last.senderId === userId) return `${t('common.you')}: ${text}`;
  const sender = people[last.senderId];
  return room.type === 'group' && sender ? `${sender.displayName}: ${text}` : text;
}

type RoomRowProps = { roomId: string; now: number; isOpen: boolean; onOpen(roomId: string): void };

export const RoomRow = memo(function RoomRow({ roomId, now, isOpen, onOpen }: RoomRowProps) {
  const t = useTranslate();
  const room = useRoom(roomId);
  const viewpoint = useViewpoint();
  if (!room) return null;

  const title = titleOf(room, viewpoint);
  const preview = previewOf(t, room, viewpoint);
  const hasOutsiders = outsidersIn(room, viewpoint).length > 0;
  const unread = room.unreadCount > 0 && t('chat.unread', { count: room.unreadCount });

  return (
    <Touchable
      testID="room"
      label={[title, hasOutsiders && t('common.external'), unread, preview].filter(Boolean).join(', ')}
      onPress={() => isOpen || onOpen(roomId)}
      className={classes('flex-row items-center gap-3 px-4 py-3', isOpen ? 'bg-wash' : 'web:hover:bg-page')}
    >
      {room.type === 'group' ? (
        <Avatar id={room.id} name={title} icon={Users} size={44} />
      ) : (
        <PersonAvatar person={partnerIn(room, viewpoint)} size={44} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <AppText variant="label" numberOfLines={1} className="shrink">
            {title}
          </AppText>
          {hasOutsiders && <ExternalTag />}
          <AppText variant="caption" tone="secondary" className="ml-auto shrink-0">
            {shortStamp(t, room.lastMessageAt, now)}
          </AppText>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <AppText variant="detail" tone="secondary" numberOfLines={1} className="flex-1">
            {preview}
          </AppText>
          <CountBadge count={room.unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});
