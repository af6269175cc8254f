import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/design-system/IconButton';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { titleOf } from '@/domain/chat/rooms';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useRoomActions } from '@/hooks/chat/useRoomActions';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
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

/** On a desktop, a button for the menu appears under the pointer, or when the keyboard reaches it. */
function WithMenuButton({ onPress, children }: { onPress(): void; children: ReactNode }) {
  const t = useTranslate();
  const isDesktop = useIsWide() && Platform.OS === 'web';
  if (!isDesktop) return children;
  return (
    <View className="group justify-center">
      {children}
      <View className="absolute right-3 rounded-control bg-inset opacity-0 focus-within:opacity-100 group-hover:opacity-100">
        <IconButton kind="inset" icon={Ellipsis} label={t('common.moreActions')} onPress={() => onPress()} />
      </View>
    </View>
  );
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
      <WithMenuButton onPress={() => onMenu(room.id)}>
        <RoomRow room={room} now={now} isOpen={isOpen} onOpen={() => onOpen(room.id)} onMenu={() => onMenu(room.id)} />
      </WithMenuButton>
    </Swipeable>
  );
});
