import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { RoomList } from './pages';

export function ChatsScreen() {
  const t = useTranslate();
  const isBesideList = useIsWide();
  return (
    <Screen>
      {isBesideList ? (
        <EmptyState icon={MessagesSquare} title={t('chat.noneOpen.title')} message={t('chat.noneOpen.message')} />
      ) : (
        <RoomList />
      )}
    </Screen>
  );
}
