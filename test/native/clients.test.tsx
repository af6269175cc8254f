import { fireEvent, screen } from '@testing-library/react-native';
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

async function openOffice() {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const client = await mina.api.contacts.create.mutate({ type: 'corporation', name: 'Daon Foods', shared: true });
  return { mina, jun, client, room: await createRoom(jun, [mina]) };
}

test('a message becomes an event, which goes back into the chat as a card', async () => {
  const { mina, jun, room } = await openOffice();
  await (await jun.connect()).say(room.id, '내일 오후 3시 결산');
  await openPhoneApp(`/chats/${room.id}`, mina);

  fireEvent(await eventually(() => screen.getByText('내일 오후 3시 결산')), 'longPress');
  await press('Make an event');
  await expectShown('15:00');
  await press('Save');
  await press('Share in a chat');
  await press(/^Jun Park/);
  await press('Share');
  await press('Open');
  await eventually(() => expect(screen.getByTestId('card')).toHaveTextContent(/결산/));
});

test('a colleague who shares no calendar is asked for help, and Back leads to the chat where the event was made', async () => {
  const { mina, jun, room } = await openOffice();
  await (await jun.connect()).say(room.id, 'Friday 3pm');
  await openPhoneApp(`/chats/${room.id}`, mina);

  fireEvent(await eventually(() => screen.getByText('Friday 3pm')), 'longPress');
  await press('Make an event');
  await press('Save');
  await press('Ask for help');
  await press('Ask Jun Park');
  await expectShown('Asked');
  await press('Close');
  await press('Back');
  await eventually(() => expect(screen.getByRole('button', { name: 'Chat menu' })).toBeOnTheScreen());
});

test('a chat is tied to a client, then to one made on the spot, and a client is sent as a card', async () => {
  const { mina, room, client } = await openOffice();
  await openPhoneApp(`/chats/${room.id}`, mina);

  await press('Chat menu');
  await press('Tie to a client');
  await press('Daon Foods');
  await press('Chat menu');
  await press(/^Change the client/);
  await type('Search', 'Bom Bakery');
  await press(/^New contact “Bom Bakery”/);
  const tiedClient = async () => (await mina.api.clients.tieOf.query({ kind: 'room', id: room.id })).clientId;
  await eventually(async () => expect([null, client.id]).not.toContain(await tiedClient()));
  await press('Chat menu');
  await press('Members');
  await press(/^Jun Park/);
  await press('Add to my contacts');
  await expectShown('Jun Park is in your contacts, linked');

  await press(/^Attach/);
  await press('Contact');
  await press('Daon Foods');
  await press('Send');
  await eventually(() => expect(screen.getByTestId('card')).toHaveTextContent(/Daon Foods/));
});

test('the search leads from Home to a client’s page, where an event is scheduled', async () => {
  const { mina, client } = await openOffice();
  await openPhoneApp('/', mina);

  await press('Search everything');
  await type('A name, words or a number', 'daon');
  await press('Daon Foods');
  await expectShown('Looks after this client');
  await press('Schedule');
  await type('Title', 'Year-end review');
  await press('Save');

  await eventually(async () => {
    const { coming, past } = await mina.api.clients.page.query({ clientId: client.id, timeZone: 'UTC' });
    expect([...coming, ...past]).toMatchObject([{ title: 'Year-end review' }]);
  });
});
