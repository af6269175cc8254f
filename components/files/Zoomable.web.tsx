import { useState, type MouseEvent } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import type { ZoomableProps } from './Zoomable';

const ZOOM = 2.5;

/** A click zooms in on that spot, and the browser's own scrolling looks around. */
export function Zoomable({ children }: ZoomableProps) {
  const t = useTranslate();
  const [isZoomed, setIsZoomed] = useState(false);
  const side = `${(isZoomed ? ZOOM : 1) * 100}%`;

  function toggle({ currentTarget, nativeEvent: { offsetX, offsetY } }: MouseEvent) {
    setIsZoomed(!isZoomed);
    requestAnimationFrame(() => currentTarget.parentElement?.scrollTo(offsetX * (ZOOM - 1), offsetY * (ZOOM - 1)));
  }

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <button
        aria-label={t(isZoomed ? 'files.zoomOut' : 'files.zoomIn')}
        onClick={toggle}
        style={{ position: 'absolute', width: side, height: side, cursor: isZoomed ? 'zoom-out' : 'zoom-in' }}
      >
        {children}
      </button>
    </div>
  );
}
