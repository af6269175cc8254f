import { useRouter, type Href } from 'expo-router';

/** Goes back, or to `parent` when the screen was opened by its address and has nothing behind it. */
export function useGoBack(parent: Href) {
  const router = useRouter();
  return () => (router.canDismiss() ? router.back() : router.replace(parent));
}
