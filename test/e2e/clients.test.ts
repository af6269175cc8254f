import { HOUR } from '@/constants/time';
import { createRoom } from '../support/accounts';
import { button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';
import { addEvent, share } from '../support/calendar';
import { addContact, openPractice, pageOf, tie } from '../support/clients';
import { upload } from '../support/files';

const cardIn = (page) => page.getByTestId('card').filter({ visible: true });
const sheet = (page) => page.getByRole('dialog').last();

test('a client’s message becomes an event, finds a helper, and outlasts its accountant', async ({ server, visit }) => {
  test.slow();
  const { admin, mina, jun, hana, sora, client, room } = await openPractice(server);
  await tie(
    mina,
    'person',
    await addContact(mina, 'Sora', { email: sora.email, linkEnabled: true, shared: true }),
    client,
  );
  const team = await createRoom(mina, [jun, admin], 'Tax team');
  const TEXT = 'Ledger review Friday 3pm';

  const accountant = await visit(`/chats/${room.id}`, mina, { viewport: DESKTOP });
  await (await sora.connect()).say(room.id, TEXT, { attachmentId: (await upload(sora, 'ledger.csv')).id });
  await button(accountant, /^Tie to Daon Foods/).click();
  await expect(shown(accountant, /can be handed over/)).toBeVisible();
  await button(accountant, 'Tie').click();
  await expect(shown(accountant, 'Nothing is planned with this client.')).toBeVisible();

  await accountant.getByTestId('message').getByText(TEXT).click({ button: 'right' });
  await button(accountant, 'Make an event').click();
  await expect(field(accountant, 'Title')).toHaveValue(TEXT);
  await expect(button(accountant, /^Start.*Fri, .* 15:00$/)).toBeVisible();
  await expect(button(accountant, 'Remove Jun Park')).toBeVisible();
  await expect(button(accountant, 'Remove ledger.csv')).toBeVisible();
  await expect(accountant.getByRole('checkbox', { name: /^Sora Yoon/ })).not.toBeChecked();
  await button(accountant, 'Save').click();
  await button(accountant, 'Ask for help').click();
  await button(sheet(accountant), 'Tax team').click();
  await button(accountant, 'Ask').click();

  const colleague = await visit(`/chats/${team.id}`, jun);
  await button(cardIn(colleague), 'Can help').click();
  await expect(shown(accountant, 'Jun Park is helping')).toBeVisible();
  await button(accountant, 'Daon Foods').click();
  await expect(button(accountant, new RegExp(`^${TEXT}.*Help`))).toBeVisible();
  await expect(button(accountant, 'Save ledger.csv')).toBeVisible();
  expect((await pageOf(mina, client)).coming).toMatchObject([{ helperIds: [jun.id] }]);

  const successor = await visit(`/contacts/${client.id}`, hana);
  await expect(shown(successor, 'No chats yet')).toBeVisible();
  const office = await visit('/admin', admin, { viewport: DESKTOP });
  await button(office, /^Mina Kim/).click();
  await button(office, 'Deactivate').click();
  await expect(shown(office, 'Deactivate Mina Kim?')).toBeVisible();
  await button(office, 'Deactivate').click();
  await expect(shown(accountant, 'You were signed out')).toBeVisible();
  await expect(office.getByTestId('count')).toHaveText([/clients1/, /contacts1/, /history1/, /events1/]);
  await button(office, /^Successor/).click();
  await office.getByRole('radio', { name: /^Hana Seo/ }).click();
  await button(office, 'Hand over').click();

  await expect(button(successor, 'Hana Seo, Looks after this client')).toBeVisible();
  await button(successor, /^Year-end/).click();
  await expect(successor.getByTestId('notice').last()).toHaveText('Hana Seo takes over from Mina Kim');
  await expect(successor.getByTestId('message')).toContainText([TEXT]);
  await successor.goto(`/contacts/${client.id}`);
  await button(successor, new RegExp(`^${TEXT}`)).click();
  await expect(button(successor, 'Ask for help')).toBeVisible();
});

test('from Timeline a free colleague is asked in three taps, and the card follows the event', async ({
  server,
  visit,
}) => {
  const { mina, jun, hana, sora, room } = await openPractice(server);
  const soon = { start: new Date().toISOString(), end: new Date(Date.now() + 2 * HOUR).toISOString() };
  const event = await addEvent(mina, { title: 'Filing', ...soon });
  await addEvent(hana, soon);
  for (const member of [jun, hana]) await share(member, mina, 'busy');
  const direct = await createRoom(jun, [mina]);
  const line = await jun.connect();
  await Promise.all(Array.from({ length: 20 }, () => line.say(direct.id, 'Enough to fill the screen')));

  const asker = await visit('/calendar', mina);
  await field(asker, 'Timeline').click();
  await button(asker.getByTestId('timeline'), /^Filing/)
    .first()
    .click();
  await button(asker, 'Ask for help').click();
  await button(asker, 'Ask Jun Park').click();
  await expect(button(asker, 'Ask Hana Seo')).toHaveCount(0);

  const card = cardIn(await visit(`/chats/${direct.id}`, jun));
  await button(card, 'Accept').click();
  await expect(card).toContainText('Accepted: Jun Park');
  await expect(button(card, 'Decline')).toBeInViewport({ ratio: 1 });
  await mina.api.events.update.mutate({ id: event.id, version: 2, title: 'Late filing' });
  await expect(card).toContainText('Late filing');
  await (await mina.connect()).say(room.id, undefined, { card: { kind: 'event', eventId: event.id } });
  await expect(cardIn(await visit(`/chats/${room.id}`, sora))).toHaveText('Private event');
  await mina.api.events.delete.mutate({ id: event.id });
  await expect(card).toHaveText('Event cancelled');
});

test('a contact goes as a card with the ticked fields, and is saved in one tap', async ({ server, visit }) => {
  const { mina, sora, room } = await openPractice(server);
  await addContact(mina, 'Bora Han', { phone: '010-5550-0141', email: 'bora@miru.example', memo: 'Slow to answer' });

  const sender = await visit(`/chats/${room.id}`, mina);
  await button(sender, /^Attach/).click();
  await button(sender, 'Contact').click();
  await button(sender, /^Bora Han/).click();
  await expect(sender.getByRole('checkbox')).toHaveText([/010-5550-0141/, /bora@miru/]);
  await sender.getByRole('checkbox', { name: /^Email/ }).click();
  await button(sheet(sender), 'Send').click();

  const recipient = await visit('/chats', sora);
  await button(recipient, /Contact: Bora Han/).click();
  await button(recipient, 'Save to contacts').click();
  await expect(button(recipient, /^Saved/)).toBeVisible();
  expect((await sora.api.contacts.list.query({})).items).toMatchObject([
    { name: 'Bora Han', phone: '010-5550-0141', email: null, memo: null },
  ]);
  await recipient.reload();
  await expect(cardIn(recipient)).toContainText('Same phone as Bora Han');
});

test('Ctrl+K, even while typing, finds all six kinds and opens a hit', async ({ server, visit }) => {
  const { mina, jun, hana, room } = await openPractice(server);
  const lot = await createRoom(jun, [mina, hana], 'Parking');
  const line = await jun.connect();
  await line.say(lot.id, 'Where do guests park?');
  await line.say(lot.id, undefined, { attachmentId: (await upload(jun, 'car-park.pdf')).id });
  await addContact(mina, 'Park Hotel');
  await addEvent(mina, { title: 'Picnic', location: 'Olympic Park' });

  const page = await visit(`/chats/${room.id}`, mina, { viewport: DESKTOP });
  await field(page, 'Message').press('Control+k');
  await expect(page.getByRole('searchbox', { name: /^A name/ })).toBeFocused();
  await page.keyboard.type('park');
  await expect(sheet(page).getByRole('heading')).toHaveText([
    'Search everything',
    'Colleagues',
    'Contacts',
    'Chats',
    'Events',
    'Files',
    'Messages',
  ]);
  await button(sheet(page), /Where do guests/).click();
  await expect(page.getByTestId('message').getByText('Where do guests park?')).toBeVisible();

  await tab(page, 'Home').click();
  await button(page, 'Search everything').click();
  await button(page, /^Picnic/).click();
  await expect(shown(page, 'Olympic Park')).toBeVisible();
});
