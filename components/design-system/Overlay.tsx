import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

export type OverlayProps = { label: string; onClose(): void; children: ReactNode };

/** Covers the whole app. Its children are drawn at the root, so they see the root's contexts and not the screen's. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeOnBack);
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View aria-modal aria-label={label} onAccessibilityEscape={onClose} className="absolute inset-0">
        {children}
      </View>
    </Portal>
  );
}
