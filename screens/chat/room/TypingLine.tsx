import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/design-system/AppText';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useChat } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { namesOf } from '../wording';

export const RoomForTypingLine = () => <View className="h-6" />;

type TypingLineProps = { roomId: string };

/** It lies over the foot of the thread, which therefore does not jump. */
export function TypingLine({ roomId }: TypingLineProps) {
  const t = useTranslate();
  const typistIds = useStore(
    useWorkspace().chat.presence.store,
    useShallow(({ typists }) => typists.flatMap((typist) => (typist.roomId === roomId ? typist.userId : [])).sort()),
  );
  const names = useChat(({ people }) => namesOf(t, typistIds, people));
  if (!names) return null;
  return (
    <View>
      <AppText
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        className="absolute bottom-0 w-full bg-page px-4 py-0.5"
      >
        {t('chat.room.typing', { names, count: typistIds.length })}
      </AppText>
    </View>
  );
}
