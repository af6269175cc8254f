export type Unsubscribe = () => void;

/** One kind of event, and whoever listens for it. */
export class Signal<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  listen(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(payload: Payload) {
    for (const listener of [...this.listeners]) listener(payload);
  }
}

export const unsubscribeAll =
  (...subscriptions: Unsubscribe[]): Unsubscribe =>
  () =>
    subscriptions.forEach((unsubscribe) => unsubscribe());
