import { create } from 'zustand';

export type Toast = { message: string; tone?: 'good' | 'bad'; action?: { label: string; onPress(): void } };
export type Question = { title: string; message?: string; confirmLabel: string; destructive?: boolean };

type Overlays = { toast: Toast | null; question: (Question & { answer(confirmed: boolean): void }) | null };

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null }));

export const showToast = (toast: Toast) => useOverlays.setState({ toast });
export const hideToast = () => useOverlays.setState({ toast: null });

/** Asks in a sheet, and resolves with whether the user confirmed. */
export function askToConfirm(question: Question) {
  useOverlays.getState().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    function answer(confirmed: boolean) {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
}
