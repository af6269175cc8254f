import Users from 'lucide-react-native/icons/users';
import { partnerIn } from '@/domain/chat/rooms';
import { useViewpoint } from '@/hooks/chat/useChat';
import type { Room } from '@/types/chat';
import { Avatar } from '../design-system/Avatar';
import { PersonAvatar } from '../PersonAvatar';

type RoomAvatarProps = { room: Room; size?: number };

export function RoomAvatar({ room, size }: RoomAvatarProps) {
  const viewpoint = useViewpoint();
  if (room.type === 'group') return <Avatar id={room.id} name={room.title ?? ''} icon={Users} size={size} />;
  return <PersonAvatar person={partnerIn(room, viewpoint)} size={size} />;
}
