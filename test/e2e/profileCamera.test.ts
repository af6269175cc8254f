import config from '../../playwright.config';
import { createCompany } from '../support/accounts';
import { button, DESKTOP, expect, test } from '../support/browser';

const { launchOptions } = config.use;
test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] } });

test('a profile photo is taken with the camera, and removed again', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const photoUrl = async () => (await mina.api.account.me.query()).photoUrl;
  const page = await visit('/more/profile', mina, { viewport: DESKTOP, permissions: ['camera'] });

  await button(page, 'Add photo').click();
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Change photo').click();
  expect(await photoUrl()).toContain('/attachments/');

  await button(page, 'Remove photo').click();
  await expect(button(page, 'Camera')).toHaveCount(0);
  await button(page, 'Remove photo').click();
  await expect.poll(photoUrl).toBeNull();
});
