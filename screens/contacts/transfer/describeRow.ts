import type { Translate } from '@/lib/i18n';
import type { PreviewRow } from '@/types/contacts/files';
import { dotted, labelOf } from '../wording';

function remarkOn(t: Translate, { problem, match, type, name, orgName, phones, emails }: PreviewRow) {
  if (problem) return `${problem.field ? `${labelOf(t, problem.field, type)}: ` : ''}${t(`errors.${problem.reason}`)}`;
  if (match) return t(`contacts.picker.same.${match.by}`, { name: match.name });
  return dotted(
    type !== 'person' && t(`contactFields.types.${type}`),
    orgName !== name && orgName,
    phones[0],
    emails[0],
  );
}

/** A row's two lines. A file's rows are numbered, so that the user can find them there. */
export const describeRow = (t: Translate, row: PreviewRow, isNumbered: boolean | undefined) => ({
  label: row.name || (row.phones[0] ?? row.emails[0] ?? t('contacts.picker.noName')),
  detail: dotted(isNumbered && t('contacts.picker.row', { number: row.row }), remarkOn(t, row)),
});
