import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

type Answer = () => Response | Promise<Response>;

export const forecast = (temperature: number | null, code: number | null) =>
  Response.json({ current: { temperature_2m: temperature, weather_code: code } });

/** Speaks the part of Open-Meteo's API that the backend uses, on this machine, with made-up weather. */
export async function startWeatherServer() {
  const queries: Record<string, string>[] = [];
  let answer: Answer = () => forecast(12.4, 2);

  const routes = new Hono().get('/v1/forecast', (c) => {
    queries.push(c.req.query());
    return answer();
  });
  const server = createServer(getRequestListener(routes.fetch));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    queries,
    answerWith: (next: Answer) => void (answer = next),
    close: () => server.close().closeAllConnections(),
  };
}
