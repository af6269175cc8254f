import type { ErrorCode } from '@/constants/translations/errors';
import { contactRules, type ContactDetails, type ContactField } from '@/types/contacts/details';
import type { Entry, ImportOutcome, PreviewRow, RowProblem } from '@/types/contacts/files';
import { errorCodeOf } from '@/types/fields';
import { emailsOf, phonesOf } from './details';
import { detailsOfEntry } from './entries';
import type { KnownContacts } from './KnownContacts';

/** `damage` is why the entry could not be read whole. */
export type NumberedEntry = { row: number; entry: Entry; damage?: ErrorCode };

export type ReviewedEntry = { preview: PreviewRow; details: ContactDetails };

/** Checks an entry by the editor's rules, and for duplicates among `known`, which it then joins. */
export function reviewEntry({ row, entry, damage }: NumberedEntry, known: KnownContacts): ReviewedEntry {
  const given = detailsOfEntry(entry);
  const { data: details = given, error } = contactRules.safeParse(given);
  const issue = error?.issues[0];
  const problem: RowProblem | undefined = damage
    ? { reason: damage }
    : issue && { reason: errorCodeOf(issue), field: issue.path[0] as ContactField };

  const match = known.match(details);
  if (!problem) known.add(details);
  const { type, name, orgName, title } = details;
  const [phones, emails] = [phonesOf(details), emailsOf(details)];
  return { details, preview: { row, type, name, phones, emails, orgName, title, duplicate: !!match, match, problem } };
}

export function outcomeOf(rows: PreviewRow[], isTaken: (row: PreviewRow) => boolean): ImportOutcome {
  const outcome = { imported: 0, duplicates: 0, skipped: 0, problems: 0 };
  for (const row of rows) {
    if (row.problem) outcome.problems++;
    else if (isTaken(row)) outcome.imported++;
    else if (row.duplicate) outcome.duplicates++;
    else outcome.skipped++;
  }
  return outcome;
}
