import { createStore } from 'zustand/vanilla';
import type { User } from '@/types/account';

export type SignInState = {
  /** False until the device has been asked who was signed in. */
  restored: boolean;
  user: User | null;
  serverUrl: string;
  /** The server ended the last sign-in, and the sign-in screen should say so. */
  wasEnded: boolean;
  /** The server no longer serves this version of the app. */
  isOutdated: boolean;
  /** What the device holds could not be read. Going on without it would hide unsent messages. */
  hasStorageFailed: boolean;
  /** This sign-in was just approved by a phone that sent no device id, and the app should say so. */
  lowerTrust: boolean;
};

export const createSignInStore = (serverUrl: string) =>
  createStore<SignInState>(() => ({
    restored: false,
    user: null,
    serverUrl,
    wasEnded: false,
    isOutdated: false,
    hasStorageFailed: false,
    lowerTrust: false,
  }));
