import { create } from 'zustand';

export type Toast = { message: string; tone?: 'good' | 'bad'; action?: { label: string; onPress(): void } };
export type Question = { title: string; message?: string; confirmLabel: string; destructive?: boolean };

type Overlays = {
  toast: Toast | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
  /** How many sheets and viewers lie over a phone's screens. */
  coverCount: number;
};

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, coverCount: 0 }));

/** Returns the way to uncover them. */
export function coverScreens() {
  const count = (change: number) => useOverlays.setState(({ coverCount }) => ({ coverCount: coverCount + change }));
  count(1);
  return () => count(-1);
}

export const showToast = (toast: Toast) => useOverlays.setState({ toast });
export const hideToast = () => useOverlays.setState({ toast: null });

export const declineQuestion = () => useOverlays.getState().question?.answer(false);

/** Asks in a sheet, and resolves with whether the user confirmed. */
export function askToConfirm(question: Question) {
  declineQuestion();
  return new Promise<boolean>((resolve) => {
    function answer(confirmed: boolean) {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
}
