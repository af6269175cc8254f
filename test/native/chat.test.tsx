import { fireEvent, screen, userEvent } from '@testing-library/react-native';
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

async function openGroup() {
  const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', [
    'Mina Kim',
    'Jun Park',
    'Hana Seo',
    'Dae-ho Lim',
  ]);
  const room = await createRoom(mina, [jun, hana], 'Tax team');
  await (await mina.connect()).say(room.id, 'Returns are due');
  return openPhoneApp(`/chats/${room.id}`, mina);
}

test('a long press shows who has read a message and deletes it; a picked file joins the file list', async () => {
  const { phone } = await openGroup();
  const pressLong = async () => fireEvent(await eventually(() => screen.getByText('Returns are due')), 'longPress');

  await pressLong();
  await press('Who has read this');
  await expectShown('Not read yet');
  await press('Close');
  await pressLong();
  await press('Delete');
  await expectShown('Delete this message?');
  await press('Delete');
  await expectShown('Message deleted');

  phone.files.nextPick.push(phone.files.create('ledger.csv'));
  await press('Attach');
  await press('File');
  await press('Chat menu');
  await press('Files');
  await expectShown(/ B · .+ · Mina Kim/);
});

test("a long press on a link opens its message's menu", async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const room = await createRoom(mina, [jun]);
  await (await jun.connect()).say(room.id, 'https://hanul.example/forms');
  await openPhoneApp(`/chats/${room.id}`, mina);

  await userEvent.longPress(await eventually(() => screen.getByRole('link')));
  await expectShown('Copy');
});

test("a group's menu renames it, adds someone and lists the members", async () => {
  await openGroup();
  await press('Chat menu');
  await press('Rename');
  await type('Group title', 'VAT');
  await press('Save');
  await expectShown('VAT');

  await press('Chat menu');
  await press('Add members');
  await press(/^Dae-ho Lim/, 'checkbox');
  await press('Add');
  await expectShown('4 members');
  await press('Chat menu');
  await press('Members');
  await press('Dae-ho Lim');
  await expectShown('Remove from group');
});

test('the list of blocked people unblocks them', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  await mina.post('/api/trpc/blocks.set', { json: { userId: jun.id, blocked: true } });
  await openPhoneApp('/more/blocked', mina);
  await press('Unblock');
  await expectShown('Nobody is blocked');
});
