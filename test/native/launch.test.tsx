import { catalogFor } from '@/constants/translations';
import { APP_VERSION_HEADER } from '@/constants/versions';
import { testPhone } from '../support/device';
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

test.each(['get', 'values'])('a phone whose storage fails at %s says so, rather than staying blank', async (call) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const storage = { ...testPhone(server).storage, [call]: () => Promise.reject(new Error('disk I/O error')) };
  await openPhoneApp('/', mina, { storage });
  await expectShown(catalogFor('en').errors.storage_unreadable);
});
