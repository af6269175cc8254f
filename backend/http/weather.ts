import { Hono } from 'hono';
import { authenticate } from '@/backend/services/account/signIns';
import type { ServiceContext } from '@/backend/services/context';
import { badRequest } from '@/backend/services/refusal';
import { createWeatherReader } from '@/backend/services/weather';
import { coordinatesSchema } from '@/types/weather';
import { bearerTokenOf } from './requests';

// `Number` alone would read a blank as the equator.
const numberIn = (text: string | undefined) => (text?.trim() ? Number(text) : undefined);

export function weatherRoutes(context: ServiceContext) {
  const readWeather = createWeatherReader(context);
  return new Hono().get('/', async (c) => {
    const actor = await authenticate(context, bearerTokenOf(c));
    const { lat, lng } = c.req.query();
    const position = coordinatesSchema.safeParse({ lat: numberIn(lat), lng: numberIn(lng) });
    if (!position.success) throw badRequest('invalid_coordinates');
    return c.json(await readWeather(actor, position.data));
  });
}
