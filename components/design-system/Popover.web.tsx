import { useCallback, useState, type KeyboardEvent, type MouseEvent, type ReactNode } from 'react';
import { lastPressedArea, placeBeside } from '@/lib/browserPlacement';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function moveFocus(event: KeyboardEvent) {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const buttons = [...event.currentTarget.querySelectorAll<HTMLElement>('button:enabled')];
  const from = buttons.findIndex((button) => button === event.target);
  buttons.at((from + step) % buttons.length)?.focus();
}

type PopoverProps = { title: string; onClose(): void; children: ReactNode };

/** A small card of buttons beside whatever opened it. The arrow keys move among them. */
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
        onKeyDownCapture={moveFocus}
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
        {children}
      </div>
    </Overlay>
  );
}
