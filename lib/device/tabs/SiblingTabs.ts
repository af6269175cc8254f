import type { Unsubscribe } from '../../Signal';

/** Lasting work that one tab does for all. */
export type Duty = { isAble(): boolean; begin(): void; end(): void };

export type Rota = {
  /** Says that work is waiting. Unless the tab on duty soon answers that it is able, this one takes over. */
  urge(): void;
  leave(): void;
};

/** The other tabs of a browser, which share its storage and its cookie. */
export type SiblingTabs = {
  /** Runs a short task while no other tab runs one of this name. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  joinRota(name: string, duty: Duty): Rota;
  tell(topic: string, detail?: string): void;
  listen(topic: string, listener: (detail?: string) => void): Unsubscribe;
};

export const noSiblings: SiblingTabs = {
  exclusive: (_name, task) => task(),
  joinRota(_name, duty) {
    duty.begin();
    return { urge() {}, leave: duty.end };
  },
  tell() {},
  listen: () => () => {},
};
