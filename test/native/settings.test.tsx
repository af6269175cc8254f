import { screen } from '@testing-library/react-native';
import { usePreferences } from '@/stores/preferences';
import { testPermissions } from '../support/deviceFiles';
import { createCompany, eventually, expectShown, openPhoneApp, press, server, type } from './support/phoneApp';

test('More lists the permissions as they stand, and leads to the display settings and About', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const permissions = testPermissions({ location: 'denied', contacts: 'limited' });
  const { phone } = await openPhoneApp('/more', mina, { permissions });
  await expectShown('Denied: weather is hidden');
  await expectShown('Limited');

  permissions.statuses.location = 'granted';
  phone.comeToForeground();
  await expectShown('Allowed');
  expect(screen.queryByText('Open settings')).toBeNull();

  await press(/^Phone/, 'switch');
  await press(/^Language and appearance/);
  await press('Monday', 'radio');
  expect(usePreferences.getState()).toMatchObject({ sendsDeviceId: true, weekStart: 'monday' });
  await press('Back');
  await press('About');
  await expectShown(/^GeoNames/);
});

test('an account is deleted in the app, and the phone keeps nothing of it', async () => {
  const [, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { phone } = await openPhoneApp('/more/security', jun);
  await expectShown('This device');

  await press('Delete my account');
  await type('Current password', jun.password);
  await press('Delete account');
  await expectShown('Sign in to Madang');
  await eventually(() => expect([...phone.storage.entries.keys(), ...phone.secrets.entries.keys()]).toEqual([]));
});
