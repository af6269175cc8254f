import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import { hasKeyboard } from '@/lib/hasKeyboard';
import type { OverlayProps } from './Overlay';

/** Back or Forward has led to another screen. One that a leave guard has stopped does not count. */
function useHistoryMove(onMove: () => void) {
  const pathname = usePathname();
  const [firstPathname] = useState(pathname);
  const [wasPressed, setWasPressed] = useState(false);
  const hasMoved = wasPressed && pathname !== firstPathname;
  const tell = useEffectEvent(onMove);

  useEffect(() => {
    const note = () => setWasPressed(true);
    window.addEventListener('popstate', note);
    return () => window.removeEventListener('popstate', note);
  }, []);

  useEffect(() => {
    if (hasMoved) tell();
  }, [hasMoved]);
}

/**
 * The modal mishandles a field that focuses itself: a menu that closes as it opens takes the focus away again, and at
 * the end the modal has forgotten what had the focus before.
 */
function useFocusHandover() {
  const [opener] = useState(() => document.activeElement);
  const firstFocused = useRef<Element>(null);

  useLayoutEffect(() => {
    firstFocused.current = document.activeElement;
  }, []);

  useEffect(() => {
    const field = firstFocused.current;
    if (field !== opener && field instanceof HTMLInputElement) field.focus();
    return () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);
}

/** With a keyboard at hand, a sheet's search field is ready to type in. */
function focusSearchField(content: unknown) {
  if (content instanceof Element && hasKeyboard()) content.querySelector<HTMLElement>('[role=searchbox]')?.focus();
}

/** A modal dialog, which holds the keyboard's focus and closes on Escape or Back. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { variables } = usePalette();
  useHistoryMove(onClose);
  useFocusHandover();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View ref={focusSearchField} className="flex-1" style={variables}>
        {children}
      </View>
    </Modal>
  );
}
