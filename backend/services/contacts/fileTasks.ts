import { BLANK_DETAILS } from '@/domain/contacts/details';
import { KnownContacts } from '@/domain/contacts/KnownContacts';
import { outcomeOf, reviewEntry } from '@/domain/contacts/review';
import { inBatches } from '@/domain/lists';
import type { Entry, FileExport, FileImport, FilePreview, PreviewRow } from '@/types/contacts/files';
import { nameSchema } from '@/types/fields';
import { readContactFile, writeContactFile, type ReadOptions } from './formats/contactFile';
import type { ExportedContact } from './formats/exportTable';

const CONTACTS_PER_STATEMENT = 2000;
const GOOGLES_OWN_GROUPS = /^(\* )?(my ?contacts|starred)$/i;

/** `saved` is the user's contacts. They cross between processes as JSON, which is far cheaper to copy than objects. */
type Job<Options> = { bytes: Buffer; saved: string; options: Options & ReadOptions };

const parseSaved = (json: string) =>
  (JSON.parse(json) as ExportedContact[]).map((contact) => ({ ...BLANK_DETAILS, ...contact }));

const groupsOf = ({ groups = [] }: Entry) =>
  groups.map((name) => name.trim().normalize('NFC')).filter((name) => name && !GOOGLES_OWN_GROUPS.test(name));

async function review({ bytes, saved, options }: Job<unknown>) {
  const { entries, layout } = await readContactFile(bytes, options);
  const known = new KnownContacts(options.region, parseSaved(saved));
  const reviewed = entries.map(({ row, entry, damage }) => {
    const groups = groupsOf(entry);
    if (!groups.every((name) => nameSchema.safeParse(name).success)) damage ??= 'contact_row_group_too_long';
    return { groups, ...reviewEntry({ row, entry, damage }, known) };
  });
  return { layout, reviewed, rows: reviewed.map(({ preview }) => preview) };
}

/** What runs off the event loop. */
export const fileTasks = {
  async preview(job: Job<unknown>) {
    const { layout, rows } = await review(job);
    return JSON.stringify({ ...layout, rows } satisfies FilePreview);
  },

  async prepareImport(job: Job<Pick<FileImport, 'skipRows' | 'forceRows'>>) {
    const { reviewed, rows } = await review(job);
    const [skipped, forced] = [new Set(job.options.skipRows), new Set(job.options.forceRows)];
    const isTaken = ({ row, duplicate, problem }: PreviewRow) =>
      !problem && (duplicate ? forced.has(row) : !skipped.has(row));
    const taken = reviewed
      .filter(({ preview }) => isTaken(preview))
      .map(({ details, groups }) => ({ ...details, groups }));
    return {
      outcome: outcomeOf(rows, isTaken),
      groupNames: [...new Set(taken.flatMap(({ groups }) => groups))],
      batches: inBatches(taken, CONTACTS_PER_STATEMENT).map((batch) => JSON.stringify(batch)),
    };
  },

  write: (job: { saved: string; options: FileExport; title: string }): Promise<Uint8Array> =>
    writeContactFile(parseSaved(job.saved), job.options, job.title),
};
