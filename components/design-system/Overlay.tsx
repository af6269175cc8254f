import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { coverScreens } from '@/stores/overlays';

export type OverlayProps = { label: string; onClose(): void; children: ReactNode };

function Cover({ label, onClose, children }: OverlayProps) {
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return coverScreens();
  }, []);

  return (
    <Portal>
      <View aria-modal aria-label={label} onAccessibilityEscape={onClose} className="absolute inset-0">
        {children}
      </View>
    </Portal>
  );
}

/** Covers the whole app. Its children are drawn at the root, so they see the root's contexts and not the screen's. */
export function Overlay(props: OverlayProps) {
  // A link or a notification can open another screen at any time. The overlay then waits for its own to return.
  return useIsFocused() && <Cover {...props} />;
}
