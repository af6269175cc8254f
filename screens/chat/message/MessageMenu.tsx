import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { useUser } from '@/contexts/WorkspaceContext';
import { shortened } from '@/domain/names';
import { usePerson } from '@/hooks/chat/useChat';
import { useChatChange } from '@/hooks/chat/useChatChange';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { askToConfirm, showToast } from '@/stores/overlays';
import type { Message } from '@/types/chat';
import { useThreadActions } from '../room/ThreadActions';
import { nameOf } from '../wording';
import { ReactionPicker } from './Reactions';

type MessageMenuProps = { message: Message; canWrite: boolean; onEdit(): void; onClose(): void };

export function MessageMenu({ message, canWrite, onEdit, onClose }: MessageMenuProps) {
  const t = useTranslate();
  const { reply, openReaders } = useThreadActions();
  const router = useRouter();
  const attempt = useAttempt();
  const change = useChatChange();
  const { id, text, senderId, sentAt } = message;
  const sender = usePerson(senderId);
  const isOwn = senderId === useUser().id;

  const makeEvent = () => router.push(`/chats/${message.roomId}/event?message=${id}`);

  async function copy() {
    if (await attempt(setStringAsync(text ?? ''))) showToast({ message: t('chat.message.copied') });
  }

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('chat.message.deleteQuestion'),
      message: t('chat.message.deleteEffect'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await attempt(change((api) => api.messages.delete.mutate({ id })));
  }

  return (
    <MenuSheet
      title={`${shortened(nameOf(t, sender))} · ${formatDate(t, sentAt, 'time')}`}
      onClose={onClose}
      above={canWrite && <ReactionPicker message={message} onPicked={onClose} />}
      items={[
        canWrite && { icon: Reply, label: t('chat.message.reply'), onPress: () => reply(id) },
        !!text && { icon: Copy, label: t('chat.message.copy'), onPress: copy },
        !message.card && { icon: CalendarPlus, label: t('clients.fromMessage.action'), onPress: makeEvent },
        { icon: CheckCheck, label: t('chat.readers.title'), onPress: () => openReaders(id) },
        isOwn && canWrite && !message.card && { icon: Pencil, label: t('common.edit'), onPress: onEdit },
        isOwn && { icon: Trash, label: t('common.delete'), destructive: true, onPress: remove },
      ]}
    />
  );
}
