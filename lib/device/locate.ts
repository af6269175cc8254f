import * as Location from 'expo-location';
import { MINUTE } from '@/constants/time';
import type { Coordinates } from '@/types/weather';

const FRESH_FOR_MS = 10 * MINUTE;

const QUIET_FIX = {
  accuracy: Location.Accuracy.Low,
  // With location switched off, Android would ask to switch it on whenever the app comes to the front.
  mayShowUserSettingsDialog: false,
  // A browser would otherwise answer with a position of any age.
  maximumAge: FRESH_FOR_MS,
};

export async function locate(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR_MS })) ??
    (await Location.getCurrentPositionAsync(QUIET_FIX));
  return { lat: coords.latitude, lng: coords.longitude };
}
