import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '@/constants/time';
import { systemClock } from '@/lib/clock';
import { usePreferences } from '@/stores/preferences';
import { testPermissions } from '../support/deviceFiles';
import { createCompany, eventually, expectShown, openPhoneApp, press, server } from './support/phoneApp';

jest.mock('expo-camera', () => ({ CameraView: 'Camera' }));

beforeEach(() => usePreferences.setState({ sendsDeviceId: null }));

async function post(path, body = {}) {
  const request = {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'user-agent': 'Windows NT 10.0 Firefox/140' },
  };
  return (await globalThis.backend.network.fetch(server.url + path, request)).json();
}

async function scan(data) {
  const camera = await eventually(() =>
    screen.UNSAFE_root.find(({ type, props }) => type === 'Camera' && props.onBarcodeScanned),
  );
  fireEvent(camera, 'barcodeScanned', { data });
}

test.each([
  ['Allow', false],
  ['Cancel', true],
])('the first QR login asks about the device id: after %s, lower trust is %s', async (answer, lowerTrust) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const permissions = testPermissions({}, { location: 'denied' });
  const locate = jest.fn();
  await openPhoneApp('/', mina, { permissions, locate });
  await expectShown(/Mina Kim/);
  expect(permissions.statuses).toEqual({});

  await press('QR login');
  await press(answer);
  await scan('https://menu.example/lunch');
  await expectShown('This is not a sign-in code from your Madang server');
  await press('Scan again');

  const { id, webNonce } = await post('/qr');
  await scan(id);
  await expectShown('Sign in on Firefox on Windows?');
  await press('Approve');
  await expectShown('Sign-in approved');
  expect((await post(`/qr/${id}/redeem`, { webNonce })).lowerTrust).toBe(lowerTrust);
  expect(locate).not.toHaveBeenCalled();
});

test('a closed sheet stays away for a moment, though the camera still sees its code', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  let now = Date.now();
  await openPhoneApp('/qr-login', mina, { clock: { ...systemClock, now: () => now } });
  await press('Allow');
  const { id } = await post('/qr');
  const menu = 'https://menu.example/lunch';

  await scan(menu);
  await expectShown('Scan again');
  await press('Close');
  await scan(menu);
  await scan(id);
  await expectShown('Approve');
  await press('Close');
  await scan(id);

  now += 5 * SECOND;
  await scan(id);
  await expectShown('Approve');
});

test('a refused camera leads to the settings, and scanning starts on the way back', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const permissions = testPermissions({}, { camera: 'denied' });
  const openSettings = jest.fn();
  const { phone } = await openPhoneApp('/qr-login', mina, { permissions, openSettings });

  await expectShown('Enable the camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  permissions.statuses.camera = 'granted';
  phone.comeToForeground();
  await press('Allow');
  await expectShown(/^Point the camera/);
});
