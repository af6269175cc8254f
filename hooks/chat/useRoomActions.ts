import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { askToConfirm } from '@/stores/overlays';
import type { Room, RoomPreferences } from '@/types/chat';
import { useAttempt } from '../useAttempt';
import { useTranslate } from '../useTranslate';
import { useChatChange } from './useChatChange';

function effectOfLeaving({ type, memberIds }: Room) {
  if (type === 'direct') return 'chat.leave.direct';
  return memberIds.length === 1 ? 'chat.leave.last' : 'chat.leave.group';
}

/** What can be done to a room as a whole, as items for a menu or a swipe. */
export function useRoomActions(room: Room, onLeft?: () => void) {
  const t = useTranslate();
  const { sync, queue, drafts } = useWorkspace().chat;
  const attempt = useAttempt();
  const change = useChatChange();
  const { id: roomId, pinned, muted } = room;

  const prefer = (preferences: Omit<RoomPreferences, 'roomId'>) =>
    void attempt(change((api) => api.rooms.setPreferences.mutate({ roomId, ...preferences })));

  async function leave() {
    const unsent = queue.store.getState().messages.filter((message) => message.roomId === roomId);
    const confirmed = await askToConfirm({
      title: t('chat.leave.question'),
      message: [t(effectOfLeaving(room)), unsent.length > 0 && t('chat.leave.unsent')].filter(Boolean).join(' '),
      confirmLabel: t('chat.leave.action'),
      destructive: true,
    });
    if (!confirmed || !(await attempt(change((api) => api.rooms.leave.mutate({ roomId }))))) return;
    for (const { clientId } of unsent) void queue.remove(clientId);
    drafts.clear(roomId);
    onLeft?.();
  }

  return {
    markRead: room.unreadCount > 0 && {
      icon: CheckCheck,
      label: t('chat.menu.markRead'),
      onPress: () => sync.markRead(roomId, room.lastSeq),
    },
    pin: {
      icon: pinned ? PinOff : Pin,
      label: t(pinned ? 'chat.menu.unpin' : 'chat.menu.pin'),
      onPress: () => prefer({ pinned: !pinned }),
    },
    mute: {
      icon: muted ? Bell : BellOff,
      label: t(muted ? 'chat.menu.unmute' : 'chat.menu.mute'),
      onPress: () => prefer({ muted: !muted }),
    },
    leave: { icon: LogOut, label: t('chat.leave.action'), destructive: true, onPress: leave },
  };
}
