import { createContext, use } from 'react';

type ThreadActions = {
  openMenu(messageId: string): void;
  openReaders(messageId: string): void;
  reply(messageId: string): void;
  jumpTo(seq: number): void;
};

/** What a row can ask of its conversation. The value never changes, so it redraws no row. */
export const ThreadActionsContext = createContext<ThreadActions | null>(null);

export function useThreadActions() {
  const actions = use(ThreadActionsContext);
  if (!actions) throw new Error('Only a row of a conversation has thread actions');
  return actions;
}
