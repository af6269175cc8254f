import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { usePreferences } from '@/stores/preferences';

/** Tells the phone the chosen appearance, for its pickers, share sheet and navigation bar. */
export function useSystemLook() {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => colorScheme.set(appearance), [appearance]);
}
