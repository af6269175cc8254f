import { screen } from '@testing-library/react-native';
import {
  createCompany,
  createRoom,
  eventually,
  expectShown,
  openPhoneApp,
  press,
  server,
  signUp,
  type,
} from './support/phoneApp';

async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

test('sign-in shows both refusals, and sends sign-up and set-up to the browser', async () => {
  const account = await signUp(server, 'Ara Moon');
  const openInBrowser = jest.fn();
  await openPhoneApp('/', null, { openInBrowser });

  await signIn({ ...account, password: 'not the password' });
  await expectShown('Email or password incorrect');
  await signIn(account);
  await expectShown('Finish setup on the web');

  await press('Continue setup');
  await press('Create an account on the web', 'link');
  expect(openInBrowser.mock.calls).toEqual([[`${server.url}/set-up`], [`${server.url}/sign-up`]]);
});

test('the app is pointed at another server, signs in there and keeps its tokens in the secure store', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const { phone } = await openPhoneApp('/', null, { defaultServerUrl: `${server.url}/nowhere` });

  await press('Use another server');
  await type('Server address', 'not an address');
  await press('Connect');
  await expectShown(/Enter an address such as/);
  await type('Server address', ` ${server.url}/chats `);
  await press('Connect');
  await eventually(() => expect(screen.queryByText('Connect')).toBeNull());
  await signIn(mina);

  await expectShown(/^Good \w+, Mina Kim$/);
  const { refreshToken } = JSON.parse(phone.secrets.entries.get('tokens'));
  expect([...phone.storage.entries.values()].join()).not.toContain(refreshToken);
});

test.each(['/sign-up', '/reset-password', '/set-up', '/admin'])('%s is not in the phone app', async (path) => {
  const [admin] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await openPhoneApp(path, admin);
  await expectShown('This page does not exist');
});

test('More edits the profile', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await openPhoneApp('/more', mina);

  await press(/^Mina Kim/);
  await type('Job title', 'Partner');
  await press('Save');
  await expectShown('Partner · Hanul Tax');
});

test('signing out warns first when it would discard an unsent message', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const room = await createRoom(mina, [jun]);
  const { phone } = await openPhoneApp(`/chats/${room.id}`, mina);
  await type('Message', 'Stuck in the lift');
  phone.setOnline(false);
  await press('Send');
  await expectShown('Sending');

  await press('Back');
  await press('More', 'tab');
  await press('Sign out');
  await expectShown(/1 message has not been sent yet/);
  await press('Sign out');
  await expectShown('Sign in to Madang');
});
