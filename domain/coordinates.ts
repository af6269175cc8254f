import type { Coordinates } from '@/types/weather';

const toTwoDecimals = (degrees: number) => Math.round(degrees * 100) / 100;

/** To about a kilometre: enough for the weather, and too little to find a person by. */
export const blurred = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: toTwoDecimals(lat),
  lng: toTwoDecimals(lng),
});
