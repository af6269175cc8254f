import { useUser } from '@/contexts/WorkspaceContext';
import { haptic } from '@/lib/haptics';
import type { Message } from '@/types/chat';
import { useAttempt } from '../useAttempt';
import { useChatChange } from './useChatChange';

export function useReact({ id, reactions = [] }: Message) {
  const userId = useUser().id;
  const attempt = useAttempt();
  const change = useChatChange();
  const isOn = (emoji: string) =>
    reactions.some((reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId));

  function toggle(emoji: string) {
    haptic('select');
    void attempt(change((api) => api.messages.react.mutate({ id, emoji, on: !isOn(emoji) })));
  }

  return { isOn, toggle };
}
