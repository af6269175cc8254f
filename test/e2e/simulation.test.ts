import { expect, test } from '@playwright/test';
import { simulate } from '../simulation/simulate';

test('through dropped sockets, lost acks, cut connections and killed servers, nothing is lost or doubled', async () => {
  test.slow();
  expect(await simulate({ seed: 'quick', messages: 1500, faults: 18 })).toMatchObject({
    stored: 1500,
    killedServers: 3,
  });
});
