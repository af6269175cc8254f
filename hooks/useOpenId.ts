import { useGlobalSearchParams, useSegments } from 'expo-router';

/** The id in the open screen's address. The global parameters alone also hold the one with which the tab was entered. */
export function useOpenId(name: 'roomId' | 'contactId' | 'eventId') {
  const params = useGlobalSearchParams<Record<typeof name, string>>();
  const segments: string[] = useSegments();
  return segments.includes(`[${name}]`) ? params[name] : undefined;
}
