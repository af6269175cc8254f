import { createCompany } from '../support/accounts';
import { airplaneMode, button, expect, shown, test } from '../support/browser';

test('with no push the settings offer mail only, and a change that is not saved is taken back', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul', ['Mina']);
  const airplane = airplaneMode();
  const page = await visit('/more', mina, { ...airplane, timezoneId: 'Europe/Berlin' });
  const toggle = (name) => page.getByRole('switch', { name });

  await button(page, /^Notifications, What reaches you/).click();
  await expect(shown(page, `alerts come by mail, to ${mina.email}`)).toBeVisible();
  await expect(shown(page, 'Push notifications')).toHaveCount(0);
  await toggle('Mentions').click();
  await toggle('Pause alerts').click();
  await button(page, 'Until, 07:00').click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await page.getByRole('radio', { name: '07:30' }).click();
  const quietHours = { from: '22:00', to: '07:30', timeZone: 'Europe/Berlin' };
  await expect
    .poll(() => mina.api.notifications.settings.query())
    .toMatchObject({ mentionMail: false, directMail: true, quietHours });

  await mina.api.notifications.changeSettings.mutate({ invitationMail: false });
  await expect(toggle('Invitations')).not.toBeChecked();

  await airplane.set(true);
  await toggle('Show text').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(toggle('Show text')).toBeChecked();
  await page.goBack();
  await expect(shown(page, 'Quiet from 22:00 to 07:30')).toBeVisible();
});
