import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/design-system/AppText';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useChat } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { namesOf } from '../wording';

type TypingLineProps = { roomId: string };

/** It keeps its height while empty, so that the thread does not jump. */
export function TypingLine({ roomId }: TypingLineProps) {
  const t = useTranslate();
  const typistIds = useStore(
    useWorkspace().chat.presence.store,
    useShallow(({ typists }) => typists.flatMap((typist) => (typist.roomId === roomId ? typist.userId : [])).sort()),
  );
  const names = useChat(({ people }) => namesOf(t, typistIds, people));
  return (
    <AppText variant="caption" tone="secondary" numberOfLines={1} className="min-h-5 px-4">
      {names && t('chat.room.typing', { names, count: typistIds.length })}
    </AppText>
  );
}
