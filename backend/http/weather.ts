import { Hono } from 'hono';
import { authenticate } from '@/backend/services/account/signIns';
import { badRequest } from '@/backend/services/refusal';
import { createWeatherReader } from '@/backend/services/weather';
import { coordinatesSchema } from '@/types/weather';
import { bearerTokenOf } from './requests';

// `Number` alone would read a blank as the equator.
const numberIn = (text: string | undefined) => (text?.trim() ? Number(text) : undefined);

export function weatherRoutes() {
  const readWeather = createWeatherReader();
  return new Hono().get('/', async (c) => {
    const actor = await authenticate(c.var.services, bearerTokenOf(c));
    const { lat, lng } = c.req.query();
    const position = coordinatesSchema.safeParse({ lat: numberIn(lat), lng: numberIn(lng) });
    if (!position.success) throw badRequest('invalid_coordinates');
    return c.json(await readWeather(c.var.services, actor, position.data));
  });
}
