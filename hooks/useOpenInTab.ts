import { useRouter } from 'expo-router';

/** Opens a screen of any tab, with that tab's list behind it. */
export function useOpenInTab() {
  const router = useRouter();
  return (path: string) => router.navigate(path, { withAnchor: true });
}
