import { createCompany } from '../support/accounts';
import { button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';

const openSection = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const confirm = (page, name) => button(page.getByRole('dialog', { name: /\?$/ }), name).click();

async function actOn(page, member, act) {
  await button(page, member).click();
  await button(page, act).click();
  await confirm(page, act);
}

test('an admin runs the company, and the log tells of it', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const invited = 'seojin.lee@hanul.example';
  await mina.api.company.invite.mutate({ emails: [invited] });
  const page = await visit('/admin', mina, { viewport: DESKTOP });
  const colleague = await visit('/', jun, { viewport: DESKTOP });

  await actOn(page, /^Mina Kim/, 'Remove admin role');
  await expect(shown(page, 'A company needs an admin')).toBeVisible();
  await actOn(page, /^Jun Park/, 'Make admin');
  await expect(tab(colleague, 'Admin')).toBeVisible();
  await actOn(page, /^Jun Park/, 'Deactivate');
  await expect(shown(colleague, 'You were signed out')).toBeVisible();
  await expect(shown(page, 'Deactivated')).toBeVisible();
  await actOn(page, /^Jun Park/, 'Reactivate');

  await openSection(page, 'Company');
  await field(page, 'Company name').fill('Hanul Partners');
  await openSection(page, 'Invitations');
  const addressHeight = async () => (await shown(page, invited).boundingBox())?.height;
  const oneLine = await addressHeight();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(tab(page, 'Admin')).toHaveCount(0);
  await expect.poll(addressHeight).toBe(oneLine);
  await button(page, 'Revoke').click();
  await confirm(page, 'Revoke');
  await page.setViewportSize(DESKTOP);
  await expect(shown(page, 'Waiting to join')).toHaveCount(0);

  await openSection(page, 'Company');
  await page.getByRole('switch').click();
  await confirm(page, 'Switch off');
  await button(page, 'Save').click();
  await expect(shown(page, 'Hanul Partners')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(button(page, /^Delete company/)).toHaveCount(0);

  await openSection(page, 'Log');
  for (const act of ['made Jun Park an admin', 'reactivated Jun Park', 'revoked an invitation', 'switched off chat']) {
    await expect(shown(page, `Mina Kim ${act}`)).toBeVisible();
  }

  await mina.api.account.updateProfile.mutate({ displayName: 'Mina '.repeat(12).trim() });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
  const line = shown(page, 'Mina Mina edited the company profile');
  await expect.poll(() => line.evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight)).toBe(0);
});

test('someone who created a company by mistake deletes it and joins the one that invited them', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const [jun] = await createCompany(server, 'A mistake', ['Jun Park']);
  await mina.api.company.invite.mutate({ emails: [jun.email] });

  const page = await visit('/admin?section=company', jun, { viewport: DESKTOP });
  await button(page, /^Delete company/).click();
  await field(page, 'Current password').fill(jun.password);
  await button(page, 'Delete company').click();
  await button(page, 'Join').click();
  await tab(page, 'More').click();
  await button(page, /^Security/).click();
  await expect(button(page, 'Change password')).toBeVisible();
  await expect(button(page, 'Jun Park, Hanul Tax')).toBeVisible();
});
