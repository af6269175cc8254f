const GAP = 4;
const WINDOW_MARGIN = 8;
/** On anything wider, such as a row, the pointer says better where the user is looking. */
const SMALL_CONTROL = 64;

let pressed: DOMRect | undefined;

function notePress({ target, clientX, clientY }: PointerEvent) {
  const control = target instanceof Element ? target.closest('button')?.getBoundingClientRect() : undefined;
  pressed = control && control.width <= SMALL_CONTROL ? control : new DOMRect(clientX, clientY);
}

window.addEventListener('pointerdown', notePress, true);
window.addEventListener('keydown', () => (pressed = undefined), true);

/** Where the pointer last pressed or, if the keyboard has been used since, what has the focus. */
export const lastPressedArea = () => pressed ?? (document.activeElement ?? document.body).getBoundingClientRect();

/** Below the anchor and to its right, or on the other side where the window has no room. */
export function placeBeside(card: HTMLElement, anchor: DOMRect) {
  const { offsetWidth: width, offsetHeight: height } = card;
  const [rightmost, lowest] = [window.innerWidth - WINDOW_MARGIN, window.innerHeight - WINDOW_MARGIN];
  const left = anchor.left + width <= rightmost ? anchor.left : anchor.right - width;
  const below = anchor.bottom + GAP;
  const top = below + height <= lowest ? below : Math.max(WINDOW_MARGIN, anchor.top - GAP - height);
  Object.assign(card.style, { left: `${left}px`, top: `${top}px`, maxHeight: `${lowest - top}px` });
}
