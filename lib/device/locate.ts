import * as Location from 'expo-location';
import { MINUTE } from '@/constants/time';
import type { Coordinates } from '@/types/weather';

export async function locate(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { lat: coords.latitude, lng: coords.longitude };
}
