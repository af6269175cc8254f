import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSearchShortcut } from '@/hooks/search/useSearchShortcut';
import { closeSearch, useIsSearchOpen } from '@/stores/oneSearch';
import { OneSearch } from './pages';

/** Shows the one search over any screen. The query is kept, so that the next hit is not typed for again. */
export function OneSearchHost() {
  const isOpen = useIsSearchOpen();
  const [typed, setTyped] = useState('');

  const pathname = usePathname();
  useEffect(() => closeSearch, [pathname]);
  useSearchShortcut();

  return isOpen && <OneSearch typed={typed} onType={setTyped} />;
}
