import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readCalendarFile } from '@/backend/services/calendar/ics/read';
import { rowsOf } from '@/backend/services/calendar/series/series';
import { insertRows } from '@/backend/services/calendar/series/store';
import { insertBatch } from '@/backend/services/contacts/batches';
import { fileTasks } from '@/backend/services/contacts/fileTasks';
import { Refusal } from '@/backend/services/refusal';
import { createTeam, exportText, listEvents } from '../../support/calendar';
import { cameraPhoto, postFile } from '../../support/files';
import { mutateBytes, several } from '../../support/generators';
import { suiteServer } from '../../support/suiteServer';
import { casePath, CASES } from '../contacts/cases';
import { randomFor } from './seed';

const server = await suiteServer();
const [mina] = await createTeam(server, ['Mina']);
const CALENDARS = readdirSync('test/cases/calendars').filter((name) => name.endsWith('.ics'));

/** A workbook is mostly damaged inside, or the reader would never get past its packing. */
function mutateWorkbook(random, bytes) {
  if (random.below(4) === 0) return mutateBytes(random, bytes);
  const parts = unzipSync(bytes);
  const name = random.pick(Object.keys(parts).filter((each) => each.startsWith('xl/')));
  return zipSync({ ...parts, [name]: mutateBytes(random, parts[name]) });
}

/** What went wrong, other than by a refusal, with damaged copies of the file. */
async function faultsWith(path, take) {
  const random = randomFor(path);
  const mutate = path.endsWith('.xlsx') ? mutateWorkbook : mutateBytes;
  const faults = [];
  for (const bytes of several(40, () => mutate(random, readFileSync(path))))
    await take(bytes).catch(
      (error) => error instanceof Refusal || faults.push(`${error.cause ?? error.stack} in ${bytes}`),
    );
  return faults;
}

// The readers are called without their threads, which take a second each to start.
test.each(CASES)('damaged copies of %s are refused, or give contacts that can be stored', async (name) => {
  const options = { region: 'KR', skipRows: [], forceRows: [] };
  const faults = await faultsWith(casePath(name), async (bytes) => {
    const { batches } = await fileTasks.prepareImport({ bytes, saved: '[]', options });
    for (const batch of batches) await insertBatch(server.context, mina, batch);
  });
  expect(faults).toEqual([]);
});

test.each(CALENDARS)(
  'damaged copies of %s are refused, or give events that can be shown and exported',
  async (name) => {
    const { id: calendarId } = await mina.api.calendars.create.mutate({ name: 'Damaged', color: '#2563EB' });
    const faults = await faultsWith(`test/cases/calendars/${name}`, async (bytes) => {
      for (const series of readCalendarFile({ bytes, timeZone: 'Asia/Seoul', calendarId, createdBy: mina.id }).found) {
        const uid = randomUUID();
        await insertRows(
          server.context.db,
          rowsOf(series).map((row) => ({ ...row, uid })),
        );
      }
    });
    expect(faults).toEqual([]);

    const [, year] = /BEGIN:VEVENT.*?DTSTART.*?:(\d{4})/s.exec(readFileSync(`test/cases/calendars/${name}`, 'utf8'));
    expect(await listEvents(mina, `${year}-01-01`, `${Number(year) + 1}-01-01`)).not.toEqual([]);
    expect(await exportText(mina, calendarId)).toContain('BEGIN:VEVENT');
    await mina.api.calendars.delete.mutate({ calendarId });
  },
);

test('damaged photos are stored, and damaged upload forms are stored or refused', async () => {
  const random = randomFor('uploads');
  const photo = (await cameraPhoto()).subarray(0, 1000);
  for (const bytes of several(15, () => mutateBytes(random, photo)))
    expect((await postFile(mina, 'photo.jpg', bytes)).status).toBe(200);

  const form =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\nContent-Type: text/plain\r\n\r\nHi\r\n--b--\r\n';
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  for (const body of several(80, () => mutateBytes(random, form)))
    expect((await mina.request('/attachments', { method: 'POST', headers, body })).status, String(body)).toBeOneOf([
      200, 400,
    ]);
});
