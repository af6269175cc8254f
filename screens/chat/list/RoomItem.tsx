import { useRouter } from 'expo-router';
import { memo } from 'react';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { titleOf } from '@/domain/chat/rooms';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useRoomActions } from '@/hooks/chat/useRoomActions';
import type { HeldRoom } from '@/stores/chat/heldRoom';
import { RoomRow } from './RoomRow';
import { Swipeable } from './Swipeable';

type RoomItemMenuProps = { room: HeldRoom; isOpen: boolean; onClose(): void };

export function RoomItemMenu({ room, isOpen, onClose }: RoomItemMenuProps) {
  const router = useRouter();
  const viewpoint = useViewpoint();
  const { markRead, pin, mute, leave } = useRoomActions(room, () => isOpen && router.dismissTo('/chats'));
  return <MenuSheet title={titleOf(room, viewpoint)} items={[markRead, pin, mute, leave]} onClose={onClose} />;
}

type RoomItemProps = {
  room: HeldRoom;
  now: number;
  /** It is the room shown beside the list. */
  isOpen: boolean;
  isSwiped: boolean;
  onOpen(roomId: string): void;
  onMenu(roomId: string): void;
  onSwipe(roomId: string | null): void;
};

export const RoomItem = memo(function RoomItem({
  room,
  now,
  isOpen,
  isSwiped,
  onOpen,
  onMenu,
  onSwipe,
}: RoomItemProps) {
  const { markRead, mute, leave } = useRoomActions(room);
  const actions = [markRead, mute, leave].filter((action) => action !== false);
  return (
    <Swipeable actions={actions} isSwiped={isSwiped} onSwipe={(swiped) => onSwipe(swiped ? room.id : null)}>
      <RoomRow room={room} now={now} isOpen={isOpen} onOpen={() => onOpen(room.id)} onMenu={() => onMenu(room.id)} />
    </Swipeable>
  );
});
