import * as z from 'zod';
import { failsWith } from './fields';

const degrees = (limit: number) => z.number(failsWith('invalid_coordinates')).min(-limit).max(limit);

export const coordinatesSchema = z.object({ lat: degrees(90), lng: degrees(180) });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const weatherSchema = z.object({
  /** In °C. */
  temperature: z.number(),
  condition: z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'drizzle', 'rain', 'snow', 'thunderstorm']),
  place: z.string(),
});
export type Weather = z.infer<typeof weatherSchema>;
