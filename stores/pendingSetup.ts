import { create } from 'zustand';
import type { Credentials } from '@/types/account';

export type PendingSetup = { setupToken: string; credentials: Credentials };

/** Carries an account that has no company to the set-up page, which then signs it in. Kept in memory only. */
export const usePendingSetup = create<{ setup: PendingSetup | null }>(() => ({ setup: null }));
