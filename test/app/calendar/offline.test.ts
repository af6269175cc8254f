import { expect, test } from 'vitest';
import { launchApp, newPhone } from '../../support/app';
import { addEvent, createTeam, share } from '../../support/calendar';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();

test('what was seen opens after a restart with no network, except what has been withdrawn', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  await share(jun, mina, 'view');
  const own = await addEvent(mina, { notes: 'Bring gloves', recurrence: { frequency: 'weekly' } });
  const shared = await addEvent(jun);
  const queriesOf = ({ trpc }) => [
    trpc.calendars.list.queryOptions(),
    trpc.events.list.queryOptions({ from: '2041-03-01', to: '2041-04-01', timeZone: 'Asia/Seoul' }),
    ...[own, shared].map(({ id }) => trpc.events.get.queryOptions({ id })),
  ];

  const phone = newPhone(server);
  const app = await launchApp(phone, mina);
  const fetchAll = () =>
    Promise.all(
      queriesOf(app).map((query) => app.queryClient.fetchQuery({ ...query, staleTime: 0 }).catch(() => undefined)),
    );
  await app.settled();
  await fetchAll();
  await share(jun, mina, null);
  const seen = await fetchAll();
  expect(seen.map(Boolean)).toEqual([true, true, true, false]);

  app.quit();
  phone.setOnline(false);
  const restarted = await launchApp(phone);
  expect(queriesOf(restarted).map(({ queryKey }) => restarted.queryClient.getQueryData(queryKey))).toEqual(seen);
});
