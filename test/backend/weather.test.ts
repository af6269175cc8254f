import { afterAll, expect, test } from 'vitest';
import { MINUTE } from '@/constants/time';
import { forecast, startWeatherServer } from '@/dev/standIns/weatherServer';
import { createCompany, signIn } from '../support/accounts';
import { Client } from '../support/client';
import { suiteServer } from '../support/suiteServer';

const UNAVAILABLE = { status: 503, body: { error: 'weather_unavailable' } };

const provider = await startWeatherServer();
afterAll(provider.close);
const server = await suiteServer({ WEATHER_URL: `${provider.url}/` });
const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
const weatherAt = (lat, lng, client = mina) => client.request(`/weather?lat=${lat}&lng=${lng}`);

test('neighbours share one answer for a while, and the provider never learns exactly where they are', async () => {
  provider.answerWith(() => forecast(-3.2, 73));
  const replies = await Promise.all([weatherAt(37.56651, 126.97801), weatherAt(37.5689, 126.9812)]);
  for (const { body } of replies) expect(body).toEqual({ temperature: -3.2, condition: 'snow', place: 'Seoul' });
  expect(provider.queries).toEqual([
    { latitude: '37.57', longitude: '126.98', current: 'temperature_2m,weather_code' },
  ]);

  provider.answerWith(() => forecast(0, 0));
  server.advanceClock(16 * MINUTE);
  const { body } = await weatherAt(37.57, 126.98, await signIn(server, mina));
  expect(body).toMatchObject({ temperature: 0, condition: 'clear' });
});

test.each([
  [78.22, 15.65, 'Longyearbyen'],
  [64.14, -21.9, 'Reykjavík'],
  [-18.01, 31.08, 'Chitungwiza'],
])('the town nearest to %d, %d is %s', async (lat, lng, place) => {
  provider.answerWith(() => forecast(5, 3));
  expect((await weatherAt(lat, lng)).body.place).toBe(place);
});

test('a provider that fails, stalls or answers nonsense gives 503, and no failure is kept', async () => {
  const faults = [
    () => Response.json({ error: true, reason: 'Too many' }, { status: 429 }),
    () => new Response('<html>Welcome</html>'),
    () => forecast(null, 3),
    () => forecast(12, null),
    () => forecast(12, 42),
    () => forecast(9000, 3),
    () => new Promise(() => {}),
  ];
  for (const fault of faults) {
    provider.answerWith(fault);
    expect(await weatherAt(35.1, 129.03)).toMatchObject(UNAVAILABLE);
  }
  provider.answerWith(() => forecast(8, 61));
  expect((await weatherAt(35.1, 129.03)).body.condition).toBe('rain');
});

test('bad coordinates, strangers and a server with no provider are refused', async () => {
  for (const query of ['lat=91&lng=0', 'lat=0&lng=-181', 'lat=&lng=', 'lat=north&lng=1', 'lat=1']) {
    expect(await mina.request(`/weather?${query}`)).toMatchObject({
      status: 400,
      body: { error: 'invalid_coordinates' },
    });
  }
  expect((await weatherAt(1, 1, new Client(server))).status).toBe(401);
  const withoutProvider = new Client(await server.addInstance({ WEATHER_URL: '' }), mina.accessToken);
  expect(await weatherAt(1, 1, withoutProvider)).toMatchObject(UNAVAILABLE);
});
