import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useUnsent } from '@/hooks/chat/useChat';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { AwaitingRooms } from '../AwaitingRooms';
import { UnsentRow } from '../message/UnsentRow';

type UnknownRoomProps = { roomId: string };

/** The address names a room that the device does not hold. It may be new, so the server is asked before saying so. */
export function UnknownRoom({ roomId }: UnknownRoomProps) {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack('/chats');
  const { sync } = useWorkspace().chat;
  const { error } = useStore(sync.status);
  const unsent = useUnsent(roomId);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    void sync.catchUp().then(() => setHasAsked(true));
  }, [sync]);

  return (
    <Screen>
      <CompactBar title="" onBack={goBack} />
      {hasAsked && !error ? (
        <EmptyState
          icon={MessageCircleOff}
          title={t('chat.room.goneTitle')}
          message={t('chat.room.goneMessage')}
          action={{ label: t('chat.room.backToChats'), onPress: goBack }}
        />
      ) : (
        <AwaitingRooms />
      )}
      {unsent.length > 0 && (
        <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
          {unsent.map((message) => (
            <UnsentRow key={message.clientId} unsent={message} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}
