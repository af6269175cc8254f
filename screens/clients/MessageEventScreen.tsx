import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { EmptyState } from '@/components/design-system/EmptyState';
import { loadTimeReader } from '@/domain/namedTimes/load';
import { useOthersInRoom } from '@/hooks/chat/useOthersInRoom';
import { useQuoted } from '@/hooks/chat/useQuoted';
import { useTie } from '@/hooks/clients/useTie';
import { useGoBack } from '@/hooks/useGoBack';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message } from '@/types/chat';
import { InnerScreen, WaitingScreen } from '../calendar/InnerScreen';
import { ClientEventEditor } from './ClientEventEditor';

const TITLE_LENGTH = 80;

/** The first line is the title. The notes have the whole text, when there is more. */
function contentOf({ text, attachment }: Message) {
  const [firstLine = ''] = (text ?? attachment?.name ?? '').split('\n');
  const title = [...firstLine].slice(0, TITLE_LENGTH).join('');
  return { title, notes: text && text !== title ? text : '', attachments: attachment ? [attachment] : [] };
}

/** `/chats/<roomId>/event?message=<id>` */
export function MessageEventScreen() {
  const t = useTranslate();
  const { roomId, message: messageId } = useLocalSearchParams<{ roomId: string; message: string }>();
  const goBack = useGoBack(`/chats/${roomId}`);
  const { quoted, isLoading } = useQuoted(roomId, messageId);
  const message = useLastPresent(quoted ?? null);
  const { colleagues, outsiders } = useOthersInRoom(roomId);
  const tie = useTie({ kind: 'room', id: roomId });
  const reader = useQuery({ queryKey: ['timeReader'], queryFn: loadTimeReader, staleTime: 'static' });
  const title = t('calendar.newEvent');

  if (!message && !isLoading) {
    return (
      <InnerScreen title={title}>
        <EmptyState icon={MessageCircleOff} title={t('chat.message.unavailable')} message={t('errors.not_found')} />
      </InnerScreen>
    );
  }
  if (!message || !reader.data || tie.isPending) return <WaitingScreen title={title} query={reader} />;

  const { times, isSure } = reader.data(message.text ?? '', Date.parse(message.sentAt));
  return (
    <ClientEventEditor
      key={message.id}
      prefill={{ ...contentOf(message), ...times, invitees: colleagues }}
      client={tie.client}
      outsiders={outsiders}
      needsTime={!isSure}
      onClose={goBack}
    />
  );
}
