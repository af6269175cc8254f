import { nearestTown } from '@/backend/adapters/towns';
import { fetchCurrentWeather } from '@/backend/adapters/weather';
import { HOUR, MINUTE } from '@/constants/time';
import { blurred } from '@/domain/coordinates';
import type { Coordinates, Weather } from '@/types/weather';
import type { Actor, ServiceContext } from './context';
import type { Allowance } from './limiter';
import { Refusal } from './refusal';

const FRESH_FOR_MS = 15 * MINUTE;
const REQUESTS_PER_USER: Allowance = { name: 'weather', points: 300, perMs: HOUR, inMemory: true };

const unavailable = () => new Refusal('SERVICE_UNAVAILABLE', 'weather_unavailable');

/** Tells the weather. Everyone at one place shares one answer, also while it is on its way. */
export function createWeatherReader() {
  const answers = new Map<string, { askedAt: number; weather: Promise<Weather> }>();

  function forgetStale(now: Date) {
    // A map keeps its order, so the oldest come first.
    for (const [key, { askedAt }] of answers) {
      if (askedAt > now.getTime() - FRESH_FOR_MS) break;
      answers.delete(key);
    }
  }

  async function ask({ log }: ServiceContext, url: string, key: string, position: Coordinates) {
    try {
      const [current, place] = await Promise.all([fetchCurrentWeather(url, position), nearestTown(position)]);
      return { ...current, place };
    } catch (error) {
      answers.delete(key);
      log.warn({ err: error }, 'Could not get the weather');
      throw unavailable();
    }
  }

  return async (context: ServiceContext, actor: Actor, exactPosition: Coordinates) => {
    const { settings, limiter, now } = context;
    if (!settings.WEATHER_URL) throw unavailable();
    await limiter.spend(REQUESTS_PER_USER, actor.id);
    forgetStale(now());

    const position = blurred(exactPosition);
    const key = `${position.lat},${position.lng}`;
    const answer = answers.get(key) ?? {
      askedAt: now().getTime(),
      weather: ask(context, settings.WEATHER_URL, key, position),
    };
    answers.set(key, answer);
    return answer.weather;
  };
}
