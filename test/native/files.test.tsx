import { screen } from '@testing-library/react-native';
import { testPermissions } from '../support/deviceFiles';
import {
  createCompany,
  createRoom,
  eventually,
  expectShown,
  openPhoneApp,
  press,
  server,
  type,
} from './support/phoneApp';

const ONE_PIXEL = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

test('files are attached, saved, viewed, shared and found, with the camera denied', async () => {
  const [ana, ben] = await createCompany(server, 'Acme', ['Ana', 'Ben']);
  const room = await createRoom(ana, [ben]);
  const parts = { permissions: testPermissions({ camera: 'denied' }), openSettings: jest.fn() };
  const { phone } = await openPhoneApp(`/chats/${room.id}`, ana, parts);

  await press('Attach');
  await press('Open settings');
  expect(phone.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  phone.permissions.statuses.camera = 'granted';
  phone.comeToForeground();
  await eventually(() => expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled());

  phone.files.nextPick = [phone.files.create('plan.txt'), phone.files.create('dot.gif', ONE_PIXEL)];
  await press('File');
  await press('Save plan.txt');
  await expectShown('Saved plan.txt');
  expect(String(phone.files.saved[0].bytes)).toBe('The content of plan.txt');

  await press('View dot.gif');
  await press('Share dot.gif');
  await eventually(() => expect(phone.files.shared).toMatchObject([{ name: 'dot.gif' }]));
  await press('Close');

  await press('Search messages');
  await type('Words or a file name', 'LAN');
  await eventually(() => expect(screen.getByTestId('hit')).toHaveTextContent(/plan\.txt/));
});
