import { useEffect } from 'react';
import { openSearch } from '@/stores/oneSearch';

function openOnShortcut(event: KeyboardEvent) {
  // With a Hangul keyboard, the same key is "ㅏ".
  const isK = /^[a-z]$/i.test(event.key) ? event.key.toLowerCase() === 'k' : event.code === 'KeyK';
  if (!isK || !(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
  event.preventDefault();
  openSearch();
}

export function useSearchShortcut() {
  useEffect(() => {
    // While capturing, since a text field keeps its key presses to itself.
    window.addEventListener('keydown', openOnShortcut, true);
    return () => window.removeEventListener('keydown', openOnShortcut, true);
  }, []);
}
