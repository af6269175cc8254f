import { outsidersIn, titleOf } from '@/domain/chat/rooms';
import { useRoom, useViewpoint } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { CountBadge } from '../design-system/CountBadge';
import { Row } from '../design-system/Row';
import { ExternalTag } from '../ExternalTag';
import { RoomAvatar } from './RoomAvatar';

type RoomLinkProps = { roomId: string; onPress(): void };

/** A room, outside the Chats tab. */
export function RoomLink({ roomId, onPress }: RoomLinkProps) {
  const t = useTranslate();
  const room = useRoom(roomId);
  const viewpoint = useViewpoint();
  if (!room) return null;
  const count = room.unreadCount;

  return (
    <Row
      label={titleOf(room, viewpoint) || t('chat.formerMember')}
      detail={count > 0 ? t('chat.unread', { count }) : undefined}
      leading={<RoomAvatar room={room} />}
      tag={outsidersIn(room, viewpoint).length > 0 && <ExternalTag />}
      trailing={count > 0 ? <CountBadge count={count} /> : undefined}
      onPress={() => onPress()}
    />
  );
}
