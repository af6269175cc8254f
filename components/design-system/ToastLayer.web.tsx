import type { ToastLayerProps } from './ToastLayer';

const raise = (layer: HTMLDivElement | null) => layer?.showPopover();

/** Sheets lie above the whole app, so only the browser's top layer is above them. */
export function ToastLayer({ offset, children }: ToastLayerProps) {
  return (
    <div
      ref={raise}
      popover="manual"
      className="w-full max-w-md overflow-visible bg-transparent px-4 py-0"
      style={{ marginTop: offset }}
    >
      {children}
    </div>
  );
}
