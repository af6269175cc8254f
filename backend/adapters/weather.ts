import * as z from 'zod';
import { SECOND } from '@/constants/time';
import { weatherSchema, type Coordinates, type Weather } from '@/types/weather';

const TIMEOUT_MS = 4 * SECOND;

const WMO_CODES: Record<Weather['condition'], number[]> = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

const forecastSchema = z.object({
  current: z.object({ temperature_2m: z.number().min(-100).max(70), weather_code: z.number() }),
});

/** Asks a server that speaks Open-Meteo's API. Rejects when it is slow, refuses or answers nonsense. */
export async function fetchCurrentWeather(baseUrl: string, { lat, lng }: Coordinates): Promise<Omit<Weather, 'place'>> {
  const query = `latitude=${lat}&longitude=${lng}&current=temperature_2m,weather_code`;
  const address = `${baseUrl.replace(/\/+$/, '')}/v1/forecast?${query}`;
  const response = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The weather server answered ${response.status}`);

  const { temperature_2m: temperature, weather_code: code } = forecastSchema.parse(await response.json()).current;
  const condition = weatherSchema.shape.condition.options.find((name) => WMO_CODES[name].includes(code));
  if (!condition) throw new Error(`The weather server gave the unknown code ${code}`);
  return { temperature, condition };
}
