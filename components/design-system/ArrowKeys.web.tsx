import type { KeyboardEvent, ReactNode } from 'react';

function areSideBySide(first: Element, second: Element) {
  const { top, bottom } = first.getBoundingClientRect();
  const { y, height } = second.getBoundingClientRect();
  return top < y + height / 2 && y + height / 2 < bottom;
}

function linesOfControls(container: Element) {
  const lines: [HTMLElement, ...HTMLElement[]][] = [];
  for (const control of container.querySelectorAll<HTMLElement>('input, [tabindex="0"]')) {
    const line = lines.at(-1);
    if (line && areSideBySide(line[0], control)) line.push(control);
    else lines.push([control]);
  }
  return lines;
}

function neighbourOf(control: HTMLElement, lines: HTMLElement[][], key: string) {
  const row = lines.findIndex((line) => line.includes(control));
  const line = lines[row] ?? [];
  if (key === 'ArrowDown') return lines[row + 1]?.[0];
  if (key === 'ArrowUp') return lines[row - 1]?.[0];
  if (control instanceof HTMLInputElement) return undefined;
  return line[line.indexOf(control) + (key === 'ArrowRight' ? 1 : -1)];
}

function moveFocus(event: KeyboardEvent) {
  const { key, target, currentTarget } = event;
  const isPlain = !(event.altKey || event.ctrlKey || event.metaKey || event.shiftKey || event.nativeEvent.isComposing);
  if (!key.startsWith('Arrow') || !isPlain) return;
  // React also passes on the keys of a sheet that was opened from in here.
  if (!(target instanceof HTMLElement) || !currentTarget.contains(target)) return;

  const neighbour = neighbourOf(target, linesOfControls(currentTarget), key);
  if (neighbour) event.preventDefault();
  neighbour?.focus();
}

/** The arrow keys move among the controls inside. It takes no part in the layout. */
export function ArrowKeys({ children }: { children: ReactNode }) {
  return (
    <div onKeyDownCapture={moveFocus} className="contents">
      {children}
    </div>
  );
}
