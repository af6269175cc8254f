import { Suspense, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { closeSearch, openSearch, useIsSearchOpen } from '@/stores/oneSearch';
import { OneSearch } from './pages';

function openOnShortcut(event: KeyboardEvent) {
  // With a Hangul keyboard, the same key is "ㅏ".
  const isK = /^[a-z]$/i.test(event.key) ? event.key.toLowerCase() === 'k' : event.code === 'KeyK';
  if (!isK || !(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
  event.preventDefault();
  openSearch();
}

/** Shows the one search over any screen. The query is kept, so that the next hit is not typed for again. */
export function OneSearchHost() {
  const isOpen = useIsSearchOpen();
  const [typed, setTyped] = useState('');

  useEffect(() => closeSearch, []);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // While capturing, since a text field keeps its key presses to itself.
    window.addEventListener('keydown', openOnShortcut, true);
    return () => window.removeEventListener('keydown', openOnShortcut, true);
  }, []);

  return <Suspense>{isOpen && <OneSearch typed={typed} onType={setTyped} />}</Suspense>;
}
