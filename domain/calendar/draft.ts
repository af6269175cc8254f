import moment from 'moment';
import * as z from 'zod';
import { HOUR, MINUTE } from '@/constants/time';
import type { Person } from '@/types/account';
import { eventFieldsSchema, type CalendarEvent, type EventFields, type EventTimes } from '@/types/calendar';
import { failsWith } from '@/types/fields';
import type { Attachment } from '@/types/files';
import { dayOf, minuteOfDay, timeOn, type Day } from './days';

const MORNING_MINUTE = 9 * 60;

/** An event as its editor holds it. An all-day one keeps times of day too, for when the switch is turned off. */
export type EventDraft = Pick<CalendarEvent, 'title' | 'calendarId' | 'allDay' | 'recurrence' | 'supportRequested'> & {
  start: number;
  end: number;
  location: string;
  notes: string;
  invitees: Person[];
  attachments: Attachment[];
};

/** The next full hour today, and the morning on any other day. */
export const usualStartOn = (day: Day, now: number) =>
  day === dayOf(now) ? timeOn(day, Math.min(moment(now).hours() + 1, 23) * 60) : timeOn(day, MORNING_MINUTE);

export const blankDraft = (calendarId: string, start: number): EventDraft => ({
  calendarId,
  title: '',
  allDay: false,
  start,
  end: start + HOUR,
  recurrence: null,
  location: '',
  notes: '',
  invitees: [],
  supportRequested: false,
  attachments: [],
});

export const draftOf = (event: CalendarEvent): EventDraft => ({
  calendarId: event.calendarId,
  title: event.title,
  allDay: event.allDay,
  start: event.allDay ? timeOn(event.start, MORNING_MINUTE) : Date.parse(event.start),
  end: event.allDay ? timeOn(event.end, MORNING_MINUTE) + HOUR : Date.parse(event.end),
  recurrence: event.recurrence,
  location: event.location ?? '',
  notes: event.notes ?? '',
  invitees: event.people.filter(({ id }) => event.inviteeIds.includes(id)),
  supportRequested: event.supportRequested,
  attachments: event.attachments,
});

/** A copy repeats by this device's clock, on which the event can fall on another weekday than in its own zone. */
function repetitionOfCopy({ recurrence, originalStart, patternDay }: CalendarEvent) {
  if (!recurrence || recurrence === 'custom') return null;
  const shift = moment(dayOf(originalStart)).diff(patternDay, 'days');
  return { ...recurrence, weekdays: recurrence.weekdays.map((weekday) => (weekday + shift + 7) % 7).sort() };
}

/** The event from this occurrence on, to be saved anew by `userId`. It invites neither them nor anyone who has left. */
export function copyOf(event: CalendarEvent, userId: string): EventDraft {
  const draft = draftOf(event);
  const invitees = draft.invitees.filter(({ id, active }) => active && id !== userId);
  return {
    ...draft,
    recurrence: repetitionOfCopy(event),
    invitees,
    supportRequested: draft.supportRequested && invitees.length > 0,
  };
}

/** An event that ends at midnight does not gain the day that begins then. */
export function withAllDay(draft: EventDraft, allDay: boolean): EventDraft {
  const wouldGainADay = allDay && draft.end > draft.start && minuteOfDay(draft.end) === 0;
  return { ...draft, allDay, end: wouldGainADay ? draft.end - MINUTE : draft.end };
}

export function timesOf({ allDay, start, end }: EventDraft): EventTimes {
  const written = (time: number) => (allDay ? dayOf(time) : new Date(time).toISOString());
  return { allDay, start: written(start), end: written(end) };
}

const toFields = (draft: EventDraft) => ({
  ...draft,
  ...timesOf(draft),
  // An imported rule cannot be sent. It stays as long as the repetition is not among the changes.
  recurrence: draft.recurrence === 'custom' ? null : draft.recurrence,
  inviteeIds: draft.invitees.map(({ id }) => id),
  attachmentIds: draft.attachments.map(({ id }) => id),
});

export const draftSchema = z.preprocess(
  toFields,
  eventFieldsSchema
    .refine(({ start, end }) => end >= start, { ...failsWith('end_before_start'), path: ['end'] })
    .refine(({ supportRequested, inviteeIds }) => !supportRequested || inviteeIds.length > 0, {
      ...failsWith('support_needs_invitee'),
      path: ['inviteeIds'],
    }),
);

/** The parts in which two drafts differ. */
export function differences(one: EventDraft, other: EventDraft) {
  const comparable = (draft: EventDraft) => ({
    ...draft,
    ...timesOf(draft),
    invitees: draft.invitees.map(({ id }) => id).sort(),
    attachments: draft.attachments.map(({ id }) => id),
  });
  const [first, second] = [comparable(one), comparable(other)];
  const parts = Object.keys(one) as (keyof EventDraft)[];
  return parts.filter((part) => JSON.stringify(first[part]) !== JSON.stringify(second[part]));
}

/** Only what was changed is sent, so that an edit to a whole series leaves its exceptions' own details alone. */
export function changedFields(before: EventDraft, after: EventDraft, fields: EventFields): Partial<EventFields> {
  const names = differences(before, after).map((part) => {
    if (part === 'invitees') return 'inviteeIds';
    return part === 'attachments' ? 'attachmentIds' : part;
  });
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** Someone else's newer version, with the user's own changes on top. Additions and removals of both are kept. */
export function mergeDrafts(base: EventDraft, mine: EventDraft, theirs: EventDraft): EventDraft {
  function mergeLists<Item extends { id: string }>(listOf: (draft: EventDraft) => Item[]) {
    const isIn = (draft: EventDraft, item: Item) => listOf(draft).some(({ id }) => id === item.id);
    const kept = listOf(theirs).filter((item) => isIn(mine, item) || !isIn(base, item));
    return [...kept, ...listOf(mine).filter((item) => !isIn(base, item) && !isIn(theirs, item))];
  }
  const changed = differences(base, mine);
  // A start from one version and an end from the other would be a time that nobody chose.
  const timeParts = ['allDay', 'start', 'end'] as const;
  const own = timeParts.some((part) => changed.includes(part)) ? [...changed, ...timeParts] : changed;
  return {
    ...theirs,
    ...Object.fromEntries(own.map((part) => [part, mine[part]])),
    invitees: mergeLists((draft) => draft.invitees),
    attachments: mergeLists((draft) => draft.attachments),
  };
}
