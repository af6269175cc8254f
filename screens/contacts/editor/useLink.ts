import { skipToken, useQuery } from '@tanstack/react-query';
import { LINKABLE_FIELDS } from '@/constants/contacts';
import { useServices } from '@/contexts/ServicesContext';
import { useSettled } from '@/hooks/useSettled';
import type { Contact } from '@/types/contacts/contact';
import type { ContactField } from '@/types/contacts/details';
import { emailSchema } from '@/types/fields';
import type { ContactForm } from './useContactForm';

/** The Link toggle. Turning it on copies the profile into the form at once. */
export function useLink(form: ContactForm, saved: Contact | undefined) {
  const { trpc } = useServices();
  const isPerson = form.values.type === 'person';
  const typed = isPerson ? emailSchema.safeParse(form.values.email).data : undefined;
  const email = useSettled(typed);
  const lookUp = useQuery(trpc.contacts.linkableProfile.queryOptions(email ? { email } : skipToken, { staleTime: 0 }));
  const profile = email === typed ? lookUp.data : undefined;

  const isOn = isPerson && form.values.linkEnabled;
  const followed = profile ? LINKABLE_FIELDS.filter((field) => profile[field] !== null) : (saved?.linkedFields ?? []);

  return {
    isOn,
    isAvailable: isOn || !!profile,
    locks: (field: ContactField) => isOn && followed.some((linked) => linked === field),
    set(linkEnabled: boolean) {
      const copied = linkEnabled && profile ? followed.map((field) => [field, profile[field]]) : [];
      void form.setValues({ ...form.values, ...Object.fromEntries(copied), linkEnabled });
    },
  };
}
