import { Modal, View } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import type { OverlayProps } from './Overlay';

/** A modal dialog, which holds the keyboard's focus and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { variables } = usePalette();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </Modal>
  );
}
