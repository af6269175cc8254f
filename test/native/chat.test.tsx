import { screen } from '@testing-library/react-native';
import { createCompany, createRoom, expectShown, openPhoneApp, press, server, type } from './support/phoneApp';

test('from an empty list to a new chat with a sent message', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  await openPhoneApp('/chats', mina);
  await expectShown('No conversations yet — start one');

  await press('New chat');
  await press(/^Jun Park/, 'checkbox');
  await press('Start chat');
  await type('Message', 'Hi');
  await press('Send');

  await expectShown(/^Sent/);
  expect(screen.getByText('Hi')).toBeOnTheScreen();
});

test("Home counts unread rooms, and an outsider's message carries the External tag", async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const room = await createRoom(sora, [mina]);
  const line = await sora.connect();
  await line.say(room.id, 'Here is the ledger');
  await line.say(room.id, 'And the stock count');
  await openPhoneApp('/', mina);

  await press('1 Unread chat');
  await press(/^Sora Yoon, External, 2 unread/);

  await expectShown('Here is the ledger');
  expect(screen.getByText('External')).toBeOnTheScreen();
});
