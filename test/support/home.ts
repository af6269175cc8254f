import { until } from './client';

/** Home is drawn a moment before the browser has stored it, and a reload in between would abort that write. */
export const agendaStored = (page) =>
  until('the stored agenda', async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true })).includes('firstDay'),
  );
