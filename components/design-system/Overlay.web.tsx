import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, View } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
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

/** A modal dialog, which holds the keyboard's focus and closes on Escape or Back. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { variables } = usePalette();
  useHistoryMove(onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </Modal>
  );
}
