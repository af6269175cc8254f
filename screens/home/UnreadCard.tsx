import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { AppText } from '@/components/design-system/AppText';
import { FadedCard } from '@/components/design-system/Card';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { useChat } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { countUnreadRooms } from '@/stores/chat/state';
import { FigureCard } from './FigureCard';

/** Alone in its row, it lies flat. */
export function UnreadCard({ isAlone }: { isAlone: boolean }) {
  const t = useTranslate();
  const router = useRouter();
  const count = useChat(countUnreadRooms);
  const isKnown = useChat(({ epoch }) => epoch !== null);
  const figure = isKnown ? String(count) : '–';
  const caption = t('home.unreadChats', { count });

  return (
    <Touchable label={`${figure} ${caption}`} onPress={() => router.navigate('/chats')} className="flex-1">
      {isAlone ? (
        <FadedCard className="flex-row items-center gap-2">
          <Glyph icon={MessageCircle} tone="link" />
          <AppText variant="heading" className="flex-1">
            {caption}
          </AppText>
          <AppText variant="lead" tone={count > 0 ? 'link' : 'secondary'}>
            {figure}
          </AppText>
          <Glyph icon={ChevronRight} tone="quiet" />
        </FadedCard>
      ) : (
        <FigureCard icon={MessageCircle} figure={figure} caption={caption} />
      )}
    </Touchable>
  );
}
