import { useNavigationContainerRef, useRouter } from 'expo-router';
import { Keyboard } from 'react-native';
import { noteDeparture } from '@/lib/tabOrigins';
import { declineQuestion } from '@/stores/overlays';

/** Opens a screen of any tab. Back leads from there to the screen that is open now. */
export function useOpenInTab() {
  const router = useRouter();
  const root = useNavigationContainerRef();
  return (path: string) => {
    // A question left open would seem to be about the new screen.
    declineQuestion();
    Keyboard.dismiss();
    noteDeparture(root.getRootState());
    router.navigate(path, { withAnchor: true });
  };
}
