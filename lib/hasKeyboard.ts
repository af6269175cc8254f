/** Whether a field can take the focus without an on-screen keyboard rising. */
export const hasKeyboard = () => false;
