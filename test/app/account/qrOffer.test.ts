import { expect, onTestFinished, test } from 'vitest';
import { offerQrCode } from '@/services/account/qrOffer';
import { createCompany } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { until } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();

test('a QR login outlasts a gap in the network, and does not need the mail server', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await server.mail.close();
  const computer = newPhone(server);
  const app = await launchApp(computer);
  const offers = [];
  onTestFinished(offerQrCode(app.account, computer.clock, (offer) => offers.push(offer)));
  const { code } = await until('the code', () => offers[0]);

  computer.setOnline(false);
  await until('two more looks', () => offers.length > 2);
  await mina.post(`/qr/${code}/approve`, { deviceId: 'phone-1' });
  computer.setOnline(true);

  await until('the sign-in', app.user);
  expect(app.account.store.getState()).toMatchObject({ user: { id: mina.id }, lowerTrust: false });
  expect(offers.filter((offer) => offer.failure)).toEqual([]);
});
