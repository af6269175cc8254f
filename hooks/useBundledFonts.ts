import { useFonts } from 'expo-font';

/** Whether text can be drawn yet. */
export function useBundledFonts() {
  const [isLoaded, error] = useFonts({
    'Pretendard-Regular': require('../assets/fonts/Pretendard-Regular.otf'),
    'Pretendard-SemiBold': require('../assets/fonts/Pretendard-SemiBold.otf'),
    'Pretendard-Bold': require('../assets/fonts/Pretendard-Bold.otf'),
  });
  return isLoaded || error !== null;
}
