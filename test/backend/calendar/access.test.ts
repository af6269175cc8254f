import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addEvent, createTeam, listEvents, share } from '../../support/calendar';
import { refusalOf } from '../../support/client';
import { countStoredFiles, download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });

const companyCalendarOf = async (member) =>
  (await member.api.calendars.list.query()).find(({ scope }) => scope === 'company');

test('everyone starts with a calendar of their own and the company’s, and neither can be deleted', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  expect(await jun.api.calendars.list.query()).toMatchObject([
    { scope: 'personal', ownerId: jun.id, name: 'Jun', access: 'manage' },
    { scope: 'company', name: 'Hanul', access: 'view' },
  ]);
  for (const { id } of await mina.api.calendars.list.query()) {
    expect(await refusalOf(mina.api.calendars.delete.mutate({ calendarId: id }))).toBe('FORBIDDEN calendar_permanent');
  }
});

test.each([
  [null, [], 'NOT_FOUND', 'NOT_FOUND', 'NOT_FOUND', 404],
  ['busy', [''], 'NOT_FOUND', 'NOT_FOUND', 'FORBIDDEN', 404],
  ['view', ['Stock count'], 'accepted', 'FORBIDDEN', 'FORBIDDEN', 200],
  ['edit', ['Stock count'], 'accepted', 'accepted', 'accepted', 200],
])('an admin whose share has become %s', async (access, titles, reading, changing, adding, fileStatus) => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const { id, version, attachmentIds } = await addEvent(jun, { attachmentIds: [(await upload(jun)).id] });
  await share(jun, mina, 'edit');
  await share(jun, mina, access);
  const outcomeOf = async (call) => (await refusalOf(call)).split(' ')[0];

  expect((await listEvents(mina)).map(({ title }) => title)).toEqual(titles);
  expect(await outcomeOf(mina.api.events.get.query({ id }))).toBe(reading);
  expect(await outcomeOf(mina.api.events.setReminder.mutate({ id, minutes: 5 }))).toBe(reading);
  expect((await download(mina, attachmentIds[0])).status).toBe(fileStatus);
  expect(await outcomeOf(mina.api.events.update.mutate({ id, version, title: 'Mine' }))).toBe(changing);
  expect(await outcomeOf(mina.api.events.delete.mutate({ id }))).toBe(changing);
  expect(await outcomeOf(addEvent(mina, { calendarId: jun.calendarId }))).toBe(adding);
  const renaming = mina.api.calendars.update.mutate({ calendarId: jun.calendarId, name: 'Mine' });
  expect(await outcomeOf(renaming)).toBe(access ? 'FORBIDDEN' : 'NOT_FOUND');
});

test('"busy only" reveals times and nothing else, unless the viewer is invited', async () => {
  const [mina, jun, hana] = await createTeam(server);
  await share(jun, mina, 'busy');
  const fields = { location: 'Clinic', inviteeIds: [hana.id], supportRequested: true };
  const secret = await addEvent(jun, { ...fields, title: 'Interview', recurrence: { frequency: 'daily', count: 2 } });
  await hana.api.events.offerHelp.mutate({ id: secret.id });
  await addEvent(jun, { title: 'Lunch', inviteeIds: [mina.id], end: '2041-03-04T05:00:00Z' });

  const [lunch, ...busy] = await listEvents(mina);
  expect(lunch).toMatchObject({ title: 'Lunch', busyOnly: false });
  expect(busy).toMatchObject([
    { start: secret.start, end: secret.end, busyOnly: true, repeats: false },
    { supportRequested: false },
  ]);
  expect(JSON.stringify(busy)).not.toMatch(new RegExp(`Interview|Clinic|${hana.id}|${secret.id}`));
});

test('only admins edit the company calendar, and no outsider gets into it or into a share', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const [sora] = await createTeam(server, ['Sora'], 'Daon');
  const calendarId = (await companyCalendarOf(jun)).id;
  const { id, version } = await addEvent(mina, { calendarId });
  const visit = await addEvent(mina, { title: 'Visit', inviteeIds: [sora.id] });

  expect(await listEvents(jun)).toMatchObject([{ id }]);
  expect(await listEvents(sora)).toMatchObject([{ title: 'Visit' }]);
  expect((await sora.api.calendars.list.query()).map(({ name }) => name)).toEqual(['Sora', 'Daon']);
  expect(await refusalOf(addEvent(jun, { calendarId }))).toBe('FORBIDDEN admins_only');
  expect(await refusalOf(jun.api.events.update.mutate({ id, version, title: 'x' }))).toBe('FORBIDDEN admins_only');
  expect(await refusalOf(addEvent(sora, { calendarId }))).toBe('NOT_FOUND not_found');
  expect(await refusalOf(share(mina, sora, 'view'))).toBe('NOT_FOUND person_not_found');
  for (const change of [
    { id, version, inviteeIds: [sora.id] },
    { id: visit.id, version: visit.version, calendarId },
  ]) {
    expect(await refusalOf(mina.api.events.update.mutate(change))).toBe('FORBIDDEN outsider_on_company_calendar');
  }
});

test('an invitation to one occurrence shows that occurrence and its files, and no more', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const filesBefore = await countStoredFiles(server);
  const [plan, agenda] = [await upload(mina, 'plan.txt'), await upload(mina, 'agenda.txt')];
  const { id } = await addEvent(mina, { recurrence: { frequency: 'daily' }, attachmentIds: [plan.id] });
  const originalStart = '2041-03-06T00:00:00.000Z';
  const change = { id, originalStart, inviteeIds: [jun.id], attachmentIds: [agenda.id] };
  const { attachmentIds, version } = await mina.api.events.update.mutate({ ...change, version: 1 });

  expect(await listEvents(jun)).toMatchObject([{ id, originalStart }]);
  expect(await jun.api.events.get.query({ id })).toMatchObject({
    originalStart,
    recurrence: null,
    attachments: [{ name: 'agenda.txt' }],
  });
  const another = jun.api.events.get.query({ id, originalStart: '2041-03-07T00:00:00Z' });
  expect(await refusalOf(another)).toBe('NOT_FOUND event_not_found');
  expect([(await download(jun, attachmentIds[0])).status, (await download(jun, plan.id)).status]).toEqual([200, 404]);
  expect(await refusalOf(addEvent(jun, { attachmentIds: [plan.id] }))).toBe('NOT_FOUND attachment_not_found');

  await mina.api.events.update.mutate({ id, originalStart, version, inviteeIds: [] });
  expect([await listEvents(jun), (await download(jun, attachmentIds[0])).status]).toEqual([[], 404]);
  await mina.api.events.delete.mutate({ id });
  expect(await countStoredFiles(server)).toBe(filesBefore);
});

test('files follow a series through an answer and a cut, and go with their calendar', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const filesBefore = await countStoredFiles(server);
  const { id: calendarId } = await mina.api.calendars.create.mutate({ name: 'Audits', color: '#0F766E' });
  const fields = { calendarId, inviteeIds: [jun.id], attachmentIds: [(await upload(mina)).id] };
  const { id } = await addEvent(mina, { ...fields, recurrence: { frequency: 'daily', count: 4 } });
  await jun.api.events.respond.mutate({ id, originalStart: '2041-03-07T00:00:00Z', answer: 'accepted' });
  await mina.api.events.update.mutate({
    id,
    version: 1,
    originalStart: '2041-03-06T00:00:00Z',
    scope: 'following',
    title: 'Later',
  });

  const occurrences = await listEvents(jun);
  expect(occurrences.map(({ answer }) => answer)).toEqual(['pending', 'pending', 'pending', 'accepted']);
  for (const occurrence of occurrences) {
    const { attachmentIds } = await jun.api.events.get.query(occurrence);
    expect((await download(jun, attachmentIds[0])).status).toBe(200);
  }
  await mina.api.calendars.delete.mutate({ calendarId });
  expect([await listEvents(jun), await countStoredFiles(server)]).toEqual([[], filesBefore]);
  expect(server.mail.mailTo(jun.email).filter(({ subject }) => subject.startsWith('Cancelled'))).toHaveLength(2);
});

test('bad input is refused by name, and stores nothing', async () => {
  const [mina] = await createTeam(server, ['Mina']);
  for (const [fields, refusal] of [
    [{ end: '2041-03-03T23:59:00Z' }, 'BAD_REQUEST end_before_start'],
    [{ allDay: true, start: '2041-03-04', end: '2041-03-03' }, 'BAD_REQUEST end_before_start'],
    [{ allDay: true }, 'BAD_REQUEST invalid_event_time'],
    [{ title: ' ' }, 'BAD_REQUEST required'],
    [{ supportRequested: true }, 'BAD_REQUEST support_needs_invitee'],
    [{ recurrence: { frequency: 'daily', until: '2041-03-03' } }, 'BAD_REQUEST repeats_never'],
    [{ inviteeIds: [randomUUID()] }, 'NOT_FOUND person_not_found'],
  ]) {
    expect(await refusalOf(addEvent(mina, fields))).toBe(refusal);
  }
  expect(await refusalOf(listEvents(mina, '2041-01-01', '2042-02-06'))).toBe('BAD_REQUEST range_too_long');
  expect(await listEvents(mina, '2041-01-01', '2042-02-05')).toEqual([]);
});

test('of two edits to one version one is refused, and a repeated save makes one event', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  await share(mina, jun, 'edit');
  const clientId = randomUUID();
  await Promise.all([addEvent(mina, { clientId }), addEvent(mina, { clientId })]);
  const [{ id }, ...others] = await listEvents(mina);
  const { version } = await mina.api.events.get.query({ id });

  const edits = [mina, jun].map((member) =>
    refusalOf(member.api.events.update.mutate({ id, version, notes: member.id })),
  );
  const outcomes = await Promise.all(edits);
  expect([others, outcomes.toSorted()]).toEqual([[], ['CONFLICT event_changed', 'accepted']]);
  expect((await mina.api.events.get.query({ id })).notes).toBe([mina, jun][outcomes.indexOf('accepted')].id);
});
