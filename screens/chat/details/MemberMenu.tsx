import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useBlocking } from '@/hooks/chat/useBlocking';
import { useRoom } from '@/hooks/chat/useChat';
import { useChatChange } from '@/hooks/chat/useChatChange';
import { useStartChat } from '@/hooks/chat/useStartChat';
import { useSaveAsContact } from '@/hooks/contacts/useSaveAsContact';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import type { Person } from '@/types/account';

type MemberMenuProps = { roomId: string; member: Person; onClose(): void };

export function MemberMenu({ roomId, member, onClose }: MemberMenuProps) {
  const t = useTranslate();
  const router = useRouter();
  const room = useRoom(roomId);
  const attempt = useAttempt();
  const change = useChatChange();
  const startChat = useStartChat();
  const { saved, save } = useSaveAsContact(member);
  const { block, unblock } = useBlocking();
  const { data: blocked = [] } = useQuery(useServices().trpc.blocks.list.queryOptions());
  const isOwner = useUser().id === room?.ownerId;

  const writeDirectly = async () => router.replace(`/chats/${await startChat({ memberIds: [member.id] })}`);

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('chat.members.removeQuestion', { name: member.displayName }),
      message: t('chat.members.removeEffect'),
      confirmLabel: t('chat.members.remove'),
      destructive: true,
    });
    if (confirmed) await attempt(change((api) => api.rooms.removeMember.mutate({ roomId, userId: member.id })));
  }

  const items = [
    room?.type === 'group' &&
      member.active && {
        icon: MessageCircle,
        label: t('chat.members.writeDirectly'),
        onPress: () => attempt(writeDirectly()),
      },
    member.active && !saved && { icon: UserPlus, label: t('contacts.colleagues.add'), onPress: save },
    blocked.some(({ id }) => id === member.id)
      ? { icon: Ban, label: t('chat.blocking.unblock'), onPress: () => unblock(member) }
      : { icon: Ban, label: t('chat.blocking.block'), destructive: true, onPress: () => block(member) },
    isOwner && { icon: UserMinus, label: t('chat.members.remove'), destructive: true, onPress: remove },
  ];
  return <MenuSheet title={member.displayName} items={items} onClose={onClose} />;
}
