import { useEffect } from 'react';

/** Text never waits: the browser fetches only the subsets that a page uses, and swaps them in. */
export function useBundledFonts() {
  useEffect(() => {
    const link = document.createElement('link');
    link.rel = 'stylesheet';
    link.href = '/fonts/pretendard-1.3.9/subsets.css';
    document.head.append(link);
    return () => link.remove();
  }, []);
  return true;
}
