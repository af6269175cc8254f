import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/**
 * Props for the top of a screen. One that a key opens takes the keyboard's focus, which would otherwise have the whole
 * list or calendar beside it to pass.
 */
export function useArrivalFocus(isOpened: boolean) {
  const ref = useRef<View>(null);
  const applies = isOpened && Platform.OS === 'web';

  useEffect(() => {
    const top = applies ? (ref.current as HTMLElement | null) : null;
    if (top?.ownerDocument.activeElement?.matches('[role=button]:focus-visible')) top.focus();
  }, [applies]);
  return applies && ({ ref, tabIndex: -1 } as const);
}
