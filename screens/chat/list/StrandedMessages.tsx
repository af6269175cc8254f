import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useStore } from 'zustand';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useChat } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';

type StrandedMessagesProps = { onOpen(roomId: string): void };

/** Leads to messages that failed because their room is gone, and so have no row in the list. */
export function StrandedMessages({ onOpen }: StrandedMessagesProps) {
  const t = useTranslate();
  const { messages } = useStore(useWorkspace().chat.queue.store);
  const stranded = useChat(({ rooms }) => messages.find(({ roomId, failure }) => failure && !rooms[roomId]));
  if (!stranded) return null;
  const action = <Button kind="link" label={t('chat.list.showStranded')} onPress={() => onOpen(stranded.roomId)} />;
  return <Banner flush icon={CircleAlert} tone="bad" message={t('chat.list.stranded')} action={action} />;
}
