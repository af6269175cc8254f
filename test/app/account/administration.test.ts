import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { until } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();

test('an open room follows the switch for other companies, and the end of the partner’s company', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const room = await createRoom(jun, [sora]);
  const app = await launchApp(newPhone(server), jun);
  await app.settled();
  const roomBecomes = (readOnly) => until(`readOnly to be ${readOnly}`, () => app.room(room.id).readOnly === readOnly);

  await mina.api.company.setExternalChat.mutate({ enabled: false });
  await roomBecomes('external_chat_off');
  await mina.api.company.setExternalChat.mutate({ enabled: true });
  await roomBecomes(null);

  await sora.api.company.delete.mutate({ password: sora.password });
  await roomBecomes('partner_gone');
  expect(app.chat.store.getState().people[sora.id]).toMatchObject({ displayName: 'Sora Yoon', active: false });
});
