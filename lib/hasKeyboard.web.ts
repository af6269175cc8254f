export const hasKeyboard = () => !window.matchMedia('(pointer: coarse)').matches;
