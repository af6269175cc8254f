import { useLocalSearchParams } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/design-system/Screen';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { useRoom } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { SidePanel } from './details/SidePanel';
import { Conversation } from './room/Conversation';
import { RoomBar } from './room/RoomBar';
import { UnknownRoom } from './room/UnknownRoom';

const SIDE_PANEL_FROM = 1200;

export function RoomScreen() {
  const t = useTranslate();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useRoom(roomId);
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_FROM;

  if (!room) return <UnknownRoom key={roomId} roomId={roomId} />;
  return (
    <View key={roomId} className="flex-1 flex-row">
      <Screen>
        <RoomBar room={room} />
        <PaneOfflineBanner message={t('chat.offline')} />
        <Conversation room={room} />
      </Screen>
      {hasSidePanel && <SidePanel roomId={roomId} />}
    </View>
  );
}
