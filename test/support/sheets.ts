import { button, expect } from './browser';

const rowOf = (label) => new RegExp(`^${label}, `);

/**
 * For each route, the ways to its sheets in the office that `openLongNamedOffice` made: a button of the page, then a
 * button in each sheet that opens. To have a sheet checked, add its way here.
 */
export const waysToSheets = ({ calendar, cards, chat, clients, contacts, files, search }) => ({
  '/': [[search.one.title]],
  '/admin': [[/^Leopoldine/, clients.handover.action]],
  '/chats/[roomId]': [
    [chat.message.actions, chat.readers.title],
    [files.attach, cards.contact.attach, /^Bartholomew/],
    [chat.menu.title, chat.members.title, /^Bartholomew/, chat.blocking.block],
    [chat.menu.title, chat.files.title],
    [chat.menu.title, chat.members.add],
    [chat.menu.title, chat.menu.rename],
    [chat.menu.title, clients.tie.change],
  ],
  '/calendar/event/[eventId]': [[cards.share.askTitle, /^Donau/]],
  '/calendar/new': [
    [rowOf(calendar.editor.fields.start)],
    [rowOf(calendar.editor.fields.recurrence)],
    [calendar.editor.invite],
  ],
  '/calendar/calendars/[calendarId]': [[rowOf(calendar.calendars.look)]],
  '/contacts': [[contacts.list.menu, contacts.file.export]],
  '/contacts/[contactId]': [[new RegExp(`, ${clients.keeper}$`)]],
  '/contacts/groups': [[contacts.groups.new]],
});

async function closeSheets(page) {
  const open = page.locator('[aria-modal]');
  for (let count = await open.count(); count > 0; count--) {
    await expect(page.getByRole('dialog')).toBeVisible();
    // A modal begins to listen for Escape in an effect, which may still be queued when it shows.
    await page.evaluate(() => globalThis.scheduler.postTask(() => {}, { priority: 'background' }));
    await page.keyboard.press('Escape');
    await expect(open).toHaveCount(count - 1);
  }
}

/** Opens each sheet on these ways, has it inspected once, and leaves by Escape. */
export async function visitSheets(page, ways, inspect) {
  const sheet = page.getByRole('dialog');
  const seen = new Set();
  for (const way of ways) {
    for (const [step, label] of way.entries()) {
      await button(step === 0 ? page : sheet, label)
        .last()
        .click();
      await expect(sheet).toBeVisible();
      const name = way.slice(0, step + 1).join(' > ');
      if (!seen.has(name)) await inspect(name);
      seen.add(name);
    }
    await closeSheets(page);
  }
}
