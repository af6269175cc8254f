import { isDeepStrictEqual } from 'node:util';
import { originalStartText } from '../occurrences';
import type { Outcome } from '../series/edit';
import { eventIdOf, hasSameWords, inviteesOf, originalStartOf, rowsOf, type EventRow } from '../series/series';
import { isSamePeriod } from '../time/periods';

/** One piece of news, for all who are to hear exactly that. */
export type Notice = {
  kind: 'invitation' | 'helpRequest' | 'change' | 'cancellation';
  userIds: string[];
  /** The row that the mail's text describes. */
  subject: EventRow;
  /** The part of the event that these people are, or were, invited to. */
  rows: EventRow[];
  /** Their part of what goes on before a cut. */
  earlierRows: EventRow[];
  version: number;
};

export const nameOfSubject = ({ subject }: Notice) => ({
  id: eventIdOf(subject),
  originalStart: subject.seriesId ? originalStartText(subject) : null,
});

/** What one person is invited to. Occurrences that leave them out look cancelled to them. */
export function partFor(userId: string, rows: EventRow[]) {
  const isInvited = (row: EventRow) => row.inviteeIds.includes(userId);
  const closed = rows.filter((row) => !isInvited(row)).map(originalStartOf);
  return rows.filter(isInvited).map((row) => {
    const { repetition } = row;
    return repetition ? { ...row, repetition: { ...repetition, removed: [...repetition.removed, ...closed] } } : row;
  });
}

const readsTheSame = (row: EventRow, old: EventRow | undefined) =>
  old !== undefined &&
  hasSameWords(row, old) &&
  isSamePeriod(row, old) &&
  isDeepStrictEqual([row.repetition, row.fileIds], [old.repetition, old.fileIds]);

export function newsBetween(was: EventRow[], now: EventRow[]): Pick<Notice, 'kind' | 'subject' | 'rows'> | undefined {
  const oldOf = (row: EventRow) => was.find(({ id }) => id === row.id);
  if (now.length === 0) return was[0] && { kind: 'cancellation', subject: was[0], rows: was };

  const asking = now.find((row) => row.supportRequested && !oldOf(row)?.supportRequested);
  if (asking) return { kind: 'helpRequest', subject: asking, rows: now };
  const changed = now.find((row) => !readsTheSame(row, oldOf(row)));
  return changed && { kind: was.length === 0 ? 'invitation' : 'change', subject: changed, rows: now };
}

/** Who must be told what, after an event was made, changed or deleted. */
export function noticesFor({ was, now, head }: Omit<Outcome, 'remaining'>, version: number) {
  const notices = new Map<string, Notice>();
  for (const userId of inviteesOf([...was, ...now])) {
    const earlierRows = partFor(userId, rowsOf(head));
    const news = newsBetween(partFor(userId, was), partFor(userId, now));
    if (!news) continue;

    const key = [news.kind, news.subject.id, ...[...news.rows, ...earlierRows].map(({ id }) => id)].join();
    const notice = notices.get(key) ?? { ...news, earlierRows, version, userIds: [] };
    notices.set(key, { ...notice, userIds: [...notice.userIds, userId] });
  }
  return [...notices.values()];
}
