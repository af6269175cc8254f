import { forecast, startWeatherServer } from '@/dev/standIns/weatherServer';
import { createCompany } from '../support/accounts';
import { button, expect, shown, test } from '../support/browser';
import { startBuiltServer } from '../support/builtServer';

let provider;
let server;

test.beforeAll(async () => {
  provider = await startWeatherServer();
  server = await startBuiltServer({ WEATHER_URL: provider.url });
});

test.afterAll(async () => {
  await server.stop();
  provider.close();
});

test('the weather card waits for permission, shows the place, and hides when the call fails', async ({ visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  provider.answerWith(() => forecast(-3.2, 3));
  const page = await visit('/', mina, { baseURL: server.url, geolocation: { latitude: 37.5665, longitude: 126.978 } });
  await expect(button(page, 'Show local weather')).toBeVisible();
  expect(provider.queries).toEqual([]);

  await page.context().grantPermissions(['geolocation']);
  await expect(shown(page, '−3°')).toBeVisible();
  await expect(shown(page, 'Cloudy · Seoul')).toBeVisible();

  provider.answerWith(() => new Response('nonsense'));
  await page.context().setGeolocation({ latitude: 35.1, longitude: 129.03 });
  await Promise.all([page.waitForResponse((response) => response.status() === 503), page.reload()]);
  await expect(shown(page, 'Unread chats')).toBeVisible();
  await expect(shown(page, /°|weather/i)).toHaveCount(0);
});
