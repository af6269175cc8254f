import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useRoom } from '@/hooks/chat/useChat';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { Composer } from './room/Composer';
import { RoomBar } from './room/RoomBar';
import { Thread } from './room/Thread';
import { UnknownRoom } from './room/UnknownRoom';

export function RoomScreen() {
  const t = useTranslate();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useRoom(roomId);
  const isBesideList = useIsWide();

  if (!room) return <UnknownRoom key={roomId} />;
  return (
    <Screen key={roomId}>
      <RoomBar room={room} />
      {!isBesideList && <OfflineBanner message={t('chat.offline')} />}
      <Thread room={room} />
      <Composer roomId={roomId} />
    </Screen>
  );
}
