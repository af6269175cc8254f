import { useCallback, useState, type MouseEvent, type ReactNode } from 'react';
import { lastPressedArea, placeBeside } from '@/lib/browserPlacement';
import { AppText } from './AppText';
import { ArrowKeys } from './ArrowKeys';
import { Overlay } from './Overlay';

type PopoverProps = { title: string; onClose(): void; children: ReactNode };

/** A small card of buttons beside whatever opened it. */
export function Popover({ title, onClose, children }: PopoverProps) {
  const [anchor] = useState(lastPressedArea);
  const place = useCallback((card: HTMLDivElement | null) => void (card && placeBeside(card, anchor)), [anchor]);

  function dismiss(event: MouseEvent) {
    event.preventDefault();
    onClose();
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <div onClick={dismiss} onContextMenu={dismiss} className="absolute inset-0" />
      <div
        ref={place}

        className="absolute flex w-80 flex-col overflow-y-auto rounded-control border border-outline bg-card pb-1.5 shadow-floating"
      >
        <AppText
          role="heading"
          aria-level={2}
          variant="detail"
          weight="semibold"
          tone="secondary"
          className="px-4 pb-2 pt-3"
        >
          {title}
        </AppText>
        <ArrowKeys>{children}</ArrowKeys>
      </div>
    </Overlay>
  );
}
