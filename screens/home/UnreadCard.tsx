import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Touchable } from '@/components/design-system/Touchable';
import { useChat } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { countUnreadRooms } from '@/stores/chat/state';
import { FigureCard } from './FigureCard';

export function UnreadCard() {
  const t = useTranslate();
  const router = useRouter();
  const count = useChat(countUnreadRooms);
  const isKnown = useChat(({ epoch }) => epoch !== null);
  const figure = isKnown ? String(count) : '–';
  const caption = t('home.unreadChats', { count });

  return (
    <Touchable label={`${figure} ${caption}`} onPress={() => router.navigate('/chats')} className="flex-1">
      <FigureCard icon={MessageCircle} figure={figure} caption={caption} />
    </Touchable>
  );
}
