import type { MouseEvent } from 'react';
import { haptic } from './haptics';

/** Props that make a pressable open its menu: on a long press and, in a browser, on a right click. */
export const menuTriggers = (open: () => void) => ({
  onLongPress() {
    haptic('press');
    open();
  },

  onContextMenu(event: MouseEvent<Element>) {
    const target = event.target as Element;
    const hasSelection = !!target.ownerDocument.getSelection()?.toString();
    // Dialogs, links and selected text keep the browser's own menu.
    if (!event.currentTarget.contains(target) || target.closest('a') || hasSelection) return;
    event.preventDefault();
    open();
  },
});
