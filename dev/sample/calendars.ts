import moment from 'moment';
import { replyToEvent } from '@/backend/services/calendar/answers';
import { shareCalendar } from '@/backend/services/calendar/calendars';
import { createEvent } from '@/backend/services/calendar/eventWrites';
import { visibleCalendars } from '@/backend/services/calendar/gate';
import { setEventReminder } from '@/backend/services/calendar/reminders';
import type { ServiceContext } from '@/backend/services/context';
import { storeFile } from '@/backend/services/files/storing';
import { dayOf, shiftDay, timeOn } from '@/domain/calendar/days';
import { newEventSchema } from '@/types/calendar';
import { actAs, type Nickname } from './companies';

/** A working month at Hanul Tax, around today and by this machine's clock. */
export async function addCalendars(context: ServiceContext) {
  const today = dayOf(context.now());
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const at = (day: number, hour: number) => new Date(timeOn(shiftDay(today, day), hour * 60)).toISOString();
  const hours = (day: number, from: number, to: number) => ({ allDay: false, start: at(day, from), end: at(day, to) });
  const days = (first: number, last = first) => ({
    allDay: true,
    start: shiftDay(today, first),
    end: shiftDay(today, last),
  });

  async function member(nickname: Nickname) {
    const actor = await actAs(context, nickname);
    const [own = '', company = ''] = (await visibleCalendars(context.db, actor)).map(({ id }) => id);
    const add = (title: string, fields: object) =>
      createEvent(context, actor, newEventSchema.parse({ calendarId: own, title, timeZone, ...fields }));
    return { ...actor, own, company, add };
  }
  const [mina, jun, hana] = [await member('mina'), await member('jun'), await member('hana')];
  const [daeho, sora] = [await member('daeho'), await member('sora')];

  for (const [owner, viewer, access] of [
    [jun, mina, 'view'],
    [hana, mina, 'edit'],
    [daeho, mina, 'busy'],
    [mina, jun, 'view'],
    [mina, hana, 'view'],
    [hana, jun, 'view'],
  ] as const) {
    await shareCalendar(context, owner, { calendarId: owner.own, userId: viewer.id, access });
  }

  const forAll = { calendarId: mina.company };
  await mina.add('VAT filing week', { ...forAll, ...days(-3, 1) });
  await mina.add('Team lunch', { ...forAll, ...hours(1, 13, 14.5), location: 'Bukchon noodle house' });
  await mina.add('Withholding tax due', {
    ...forAll,
    ...days(10 - moment(today).date()),
    recurrence: { frequency: 'monthly' },
  });

  const standUp = await mina.add('Team stand-up', {
    ...hours(-14, 9.5, 10),
    recurrence: { frequency: 'weekly' },
    inviteeIds: [jun.id, hana.id],
  });
  for (const invitee of [jun, hana]) await replyToEvent(context, invitee, { id: standUp.id }, 'accepted');
  await setEventReminder(context, mina, standUp.id, 10);
  await mina.add('Year-end review, Daon Foods', {
    ...hours(0, 11, 12.5),
    inviteeIds: [sora.id],
    notes: 'Go through the fixed assets and the open receivables.',
  });
  await mina.add('Bank', hours(-2, 14, 15));
  await mina.add('Filing check', hours(1, 10, 12));

  const sheet = await storeFile(context, jun.id, {
    name: 'count-sheet.csv',
    mime: 'text/csv',
    content: [Buffer.from('Item,Shelf,Counted\nSesame oil,A1,\nRice flour,B4,\n')],
  });
  const count = await jun.add('Stock count at Daon Foods', {
    ...hours(1, 15, 17),
    location: 'Daon warehouse, gate 2',
    inviteeIds: [hana.id, mina.id, sora.id],
    supportRequested: true,
    attachmentIds: [sheet.id],
  });
  await replyToEvent(context, hana, count, 'helping');
  await replyToEvent(context, sora, count, 'accepted');
  await jun.add('Payroll run', hours(0, 14, 16));
  await jun.add('Audit visit', hours(-2, 10, 12));
  await hana.add('Tax office', hours(0, 13, 15));
  await hana.add('Day off', days(4));
  await daeho.add('거래처 방문', hours(0, 16, 18));
}
