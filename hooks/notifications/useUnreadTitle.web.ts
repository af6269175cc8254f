import { useEffect } from 'react';
import { countUnreadMessages } from '@/stores/chat/state';
import { useChat } from '../chat/useChat';

/** Puts the count of the Chats badge before the title of a browser's tab. */
export function useUnreadTitle() {
  const count = useChat(countUnreadMessages);

  useEffect(() => {
    if (count === 0) return;
    const plainTitle = document.title;
    document.title = `(${count}) ${plainTitle}`;
    return () => {
      document.title = plainTitle;
    };
  }, [count]);
}
