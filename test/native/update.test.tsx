import { APP_VERSION_HEADER } from '@/constants/versions';
import { createCompany, expectShown, openPhoneApp, server } from './support/phoneApp';

test('an app that the server finds too old asks to be updated, and stays signed in', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  let version = {};
  const fetch = (url, { method, headers, body }) =>
    globalThis.backend.network.fetch(url, { method, body, headers: { ...headers, ...version } });
  const { phone } = await openPhoneApp('/', mina, { fetch });
  await expectShown(/Mina Kim/);

  version = { [APP_VERSION_HEADER]: '0' };
  phone.comeToForeground();
  await expectShown('Update Madang to continue');
  expect(phone.secrets.entries.has('tokens')).toBe(true);
});
