import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LANGUAGES } from '@/constants/translations/bilingual';

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  weekStart: z.enum(['sunday', 'monday']).catch('sunday'),
  /** Whether a QR login carries this phone's identifier. Null until the user has been asked. */
  sendsDeviceId: z.boolean().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** This device's own choices. They outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, defaults) => preferencesSchema.catch(defaults).parse(stored),
  }),
);
