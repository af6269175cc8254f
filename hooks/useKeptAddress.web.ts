import { useEffect, useState } from 'react';

/**
 * For a notice that takes the place of the app's screens. The router then falls back to Home's address, and a reload
 * would not lead back to where the user was.
 */
export function useKeptAddress() {
  const [address] = useState(window.location.href);
  useEffect(() => {
    function restore() {
      if (window.location.href !== address) window.history.replaceState(window.history.state, '', address);
    }
    restore();
    window.navigation?.addEventListener('currententrychange', restore);
    return () => window.navigation?.removeEventListener('currententrychange', restore);
  }, [address]);
}
