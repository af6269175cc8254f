export type CancelTimer = () => void;

export type Clock = {
  now(): number;
  after(milliseconds: number, task: () => void): CancelTimer;
};

/** The one place where the app tells the time. */
export const systemClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};
