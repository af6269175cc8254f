/** A ref that gives its element the browser's tooltip. React Native for Web passes no `title` on. */
export const tooltipRef = (text: string) => (element: unknown) => {
  if (element instanceof HTMLElement) element.title = text;
};
