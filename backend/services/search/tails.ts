import { and, sql, type SQL } from 'drizzle-orm';
import { searchTails } from '@/backend/db/schema/search';
import { foldedLine } from './letterCase';
import type { Entry } from './segments';

export const buildTail = ({ roomId, entries }: { roomId: string; entries: Entry[] }) => ({
  roomId,
  lines: entries.map(([, , text]) => foldedLine(text)).join('\n'),
  seqs: entries.map(([seq]) => seq),
  times: entries.map(([, sentAt]) => sentAt),
});

const holdsAll = (text: SQL, terms: string[]) =>
  and(...terms.map((term) => sql`strpos(${text}, ${foldedLine(term)}) > 0`));

/** For a query with `place`: the lines of its rooms' tails that have every term and were sent by `latest`. */
export const tailLinesWith = (terms: string[], latest: number) => sql`
  select room_id, seqs[number] as seq, times[number] as sent_at
  from place,
    -- Looked up room by room, or the planner may read every company's tails.
    lateral (select lines, seqs, times from ${searchTails} where room_id = place.room_id offset 0) tail,
    string_to_table(lines, chr(10)) with ordinality as line(text, number)
  where ${holdsAll(sql`lines`, terms)} and ${holdsAll(sql`line.text`, terms)}
    and seqs[number] > since_seq and times[number] <= ${latest}`;
