import type { FormikProps } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { BLANK_DETAILS } from '@/domain/contacts/details';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { reasonOf } from '@/lib/api/failures';
import { contactOptionsSchema, type Contact } from '@/types/contacts/contact';
import { contactRules, type ContactType } from '@/types/contacts/details';

const formSchema = contactRules.and(contactOptionsSchema);
type Draft = z.infer<typeof formSchema>;

export type ContactValues = { [Field in keyof Draft]: NonNullable<Draft[Field]> };
export type ContactForm = FormikProps<ContactValues>;

const BLANK: Draft = { ...BLANK_DETAILS, shared: false, linkEnabled: false, groupIds: [] };
const FIELDS = Object.keys(BLANK) as (keyof Draft)[];

const valuesOf = (draft: Draft) =>
  Object.fromEntries(FIELDS.map((field) => [field, draft[field] ?? ''])) as ContactValues;

function changesBetween(before: Draft, after: Draft): Partial<ContactValues> {
  const [old, next] = [valuesOf(before), valuesOf(after)];
  const changed = FIELDS.filter((field) => JSON.stringify(old[field]) !== JSON.stringify(next[field]));
  return Object.fromEntries(changed.map((field) => [field, next[field]]));
}

/** The editor's form. When a save meets a newer version, it keeps what was typed, takes the rest and lists it. */
export function useContactForm(contact: Contact | undefined, type: ContactType, onSaved: (saved: Contact) => void) {
  const { api } = useServices();
  const { contacts } = useWorkspace();
  const { groups = [] } = useContactBook().data ?? {};
  const [initialValues] = useState(() => valuesOf(contact ?? { ...BLANK, type }));
  const [base, setBase] = useState(contact);
  const [theirChanges, setTheirChanges] = useState<Partial<ContactValues> | null>(null);

  async function update(from: Contact, draft: Draft) {
    const changes = changesBetween(from, draft);
    // A new address with Link still on means another person.
    const relink = changes.email !== undefined && { linkEnabled: draft.linkEnabled };
    try {
      return await api.contacts.update.mutate({ id: from.id, version: from.version, ...changes, ...relink });
    } catch (error) {
      if (reasonOf(error) === 'contact_changed') {
        await contacts.refresh();
        const newer = contacts.find(from.id) ?? from;
        setBase(newer);
        setTheirChanges(changesBetween(from, newer));
        await form.setValues({ ...valuesOf(newer), ...changes });
      }
      throw error;
    }
  }

  const form: ContactForm = useSchemaForm({
    schema: formSchema,
    initialValues,
    async onSubmit(values) {
      // A group that was deleted meanwhile has no chip left to untick.
      const groupIds = values.groupIds.filter((id) => groups.some((group) => group.id === id));
      const draft = { ...values, groupIds, linkEnabled: values.linkEnabled && values.type === 'person' };
      const saved = await (base ? update(base, draft) : api.contacts.create.mutate(draft));
      contacts.put(saved);
      guard.lift();
      onSaved(saved);
    },
  });
  const guard = useLeaveGuard(form.dirty);

  return { form, base, theirChanges };
}
