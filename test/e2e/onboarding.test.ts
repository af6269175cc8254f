import { createCompany, newAddress, signUp } from '../support/accounts';
import { button, DESKTOP, expect, field, shown, submitSignIn, tab, test } from '../support/browser';

async function createAccount(page, server, { email, name }) {
  await expect(field(page, 'Email')).toHaveValue(email);
  await button(page, 'Email me a code').click();
  await expect(shown(page, 'Check your email')).toBeVisible();
  await expect(page).toHaveURL(/step=code/);
  await page.reload();
  await field(page, '6-digit code').fill(server.mail.latestCode(email));
  await field(page, 'Your name').fill(name);
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();
}

test('two newcomers go from sign-up to a conversation that outlasts a restart', async ({ server, visit }) => {
  const [minaEmail, junEmail] = [newAddress('mina'), `jun+${newAddress('work')}`];
  const mina = await visit('/', null, { viewport: DESKTOP, locale: 'ko-KR', timezoneId: 'Asia/Tokyo' });
  await button(mina, 'English').click();
  await mina.getByRole('link', { name: 'Create an account' }).click();
  await expect(shown(mina, 'Create your account')).toBeVisible();
  await field(mina, 'Email').fill(minaEmail);
  await createAccount(mina, server, { email: minaEmail, name: 'Mina Kim' });

  await field(mina, 'Company name').fill('Hanul Tax');
  await field(mina, 'Business number').fill('123-45-6789');
  await button(mina, 'Create company').click();
  await expect(shown(mina, 'Enter exactly 10 digits')).toBeVisible();
  await field(mina, 'Business number').fill('123-45-67890');
  await button(mina, 'Country or region, Japan').click();
  await field(mina, 'Search').fill('south kor');
  await mina.getByRole('radio', { name: 'South Korea' }).click();
  await button(mina, 'Create company').click();

  await button(mina, 'Invite colleagues').click();
  await field(mina, 'Email addresses').fill(`Jun Park <${junEmail}>`);
  await button(mina, 'Send invitations').click();
  await expect(shown(mina, '1 invitation sent.')).toBeVisible();

  const [link] = /http\S+/.exec(server.mail.mailTo(junEmail)[0].text);
  const jun = await visit('/', { email: minaEmail, password: 'a long password' }, { viewport: DESKTOP });
  await jun.goto(link);
  await button(jun, 'Sign out and continue').click();
  await button(jun, 'Sign out').click();
  await createAccount(jun, server, { email: junEmail, name: 'Jun Park' });
  await expect(shown(jun, `Invited by ${minaEmail}`)).toBeVisible();
  await expect(field(jun, 'Company name')).toHaveCount(0);
  await button(jun, 'Join').click();

  await tab(jun, 'Chats').click();
  await button(jun, 'New chat').first().click();
  await jun.getByRole('checkbox', { name: 'Mina Kim' }).click();
  await button(jun, 'Start chat').click();
  await field(jun, 'Message').fill('I am in');
  await jun.keyboard.press('Enter');

  await tab(mina, 'Chats, 1 unread').click();
  await button(mina, /^Jun Park/).click();
  await expect(mina.getByTestId('message')).toContainText(['I am in']);

  await server.halt();
  await field(mina, 'Message').fill('Welcome');
  await mina.keyboard.press('Enter');
  await expect(shown(mina, 'Sending')).toBeVisible();
  await server.start();

  await jun.reload();
  await expect(jun.getByTestId('message')).toHaveText([/I am in/, /Welcome/], { timeout: 40_000 });
});

test('sign-in says what is wrong, and leads an account without a company on to set-up', async ({ server, visit }) => {
  const account = await signUp(server, 'Ara Moon');
  const page = await visit('/');

  await submitSignIn(page, { ...account, password: 'not the password' });
  await expect(shown(page, 'Email or password incorrect')).toBeVisible();

  await submitSignIn(page, account);
  await expect(shown(page, 'Finish setup on the web')).toBeVisible();
  await button(page, 'Continue setup').click();
  await expect(field(page, 'Company name')).toBeVisible();

  await page.reload();
  await submitSignIn(page, account);
  await expect(field(page, 'Company name')).toBeVisible();
});

test('a password reset signs this browser in, and the other out at once', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const other = await visit('/', mina);
  const page = await visit('/');

  await field(page, 'Email').fill(mina.email);
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(shown(page, 'Reset your password')).toBeVisible();
  await button(page, 'Email me a code').click();
  await field(page, 'New password').fill('a newer password');
  await field(page, '6-digit code').fill(server.mail.latestCode(mina.email));
  await button(page, 'Set password').click();

  await expect(shown(other, 'You were signed out')).toBeVisible();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a profile is edited in More, and unsaved changes are not dropped without asking', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/more', mina);

  await button(page, /^Mina Kim/).click();
  await field(page, 'Job title').fill('Partner');
  await button(page, 'Back').click();
  await button(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel').click();
  await expect(field(page, 'Job title')).toHaveValue('Partner');
  await button(page, 'Save').click();

  await expect(shown(page, 'Partner · Hanul Tax')).toBeVisible();
  expect((await mina.api.account.me.query()).title).toBe('Partner');
});

test('signing out in one tab signs out the other, and no script ever held the refresh token', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/more', mina);
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(tab(second, 'Home')).toBeVisible();
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(shown(second, 'Sign in to Madang')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await submitSignIn(page, mina);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});
