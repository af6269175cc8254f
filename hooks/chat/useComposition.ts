import { useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { mentionIdsIn } from '@/domain/chat/messageText';
import type { Message } from '@/types/chat';
import { useAttempt } from '../useAttempt';
import { useDraft, useMembers } from './useChat';
import { useChatChange } from './useChatChange';

/** A text being written, and where it goes. */
export type Composition = { typed: string; mayBeBlank: boolean; type(text: string): void; submit(text: string): void };

export function useNewMessage(roomId: string): Composition {
  const { queue, drafts, presence } = useWorkspace().chat;
  const members = useMembers(roomId);
  const attempt = useAttempt();
  const { text: typed = '', replyToId } = useDraft(roomId) ?? {};

  return {
    typed,
    mayBeBlank: false,
    type(text) {
      drafts.change(roomId, { text });
      if (text) presence.announceTyping(roomId);
    },
    async submit(text) {
      const queuing = queue.enqueue({ roomId, text, extras: { replyToId, mentionIds: mentionIdsIn(text, members) } });
      drafts.clear(roomId);
      if (await attempt(queuing)) return;
      const typedSince = drafts.store.getState()[roomId]?.text ?? '';
      drafts.change(roomId, { text: typed + typedSince, replyToId });
    },
  };
}

export function useMessageEdit({ id, roomId, text: original, attachment }: Message, onSaved: () => void): Composition {
  const members = useMembers(roomId);
  const attempt = useAttempt();
  const change = useChatChange();
  const [typed, type] = useState(original ?? '');

  async function submit(text: string) {
    const edit = { id, text, mentionIds: mentionIdsIn(text, members) };
    if (await attempt(change((api) => api.messages.edit.mutate(edit)))) onSaved();
  }

  return { typed, type, submit, mayBeBlank: attachment !== null };
}
