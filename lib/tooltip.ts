/** Nothing hovers on a phone. */
export const tooltipRef = (_text: string): ((element: unknown) => void) | undefined => undefined;
