import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { showFailure } from '@/hooks/showFailure';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';

type NewContactRowProps = Pick<Contact, 'type' | 'name'> & { onAdded(contact: Contact): void };

export function NewContactRow({ type, name, onAdded }: NewContactRowProps) {
  const t = useTranslate();
  const { put } = useWorkspace().contacts;
  const create = useMutation(
    useServices().trpc.contacts.create.mutationOptions({
      onSuccess(contact) {
        put(contact);
        onAdded(contact);
      },
      onError: showFailure,
    }),
  );

  return (
    <Row
      label={t('clients.addNamed', { name })}
      detail={t('contacts.sharing.privateDetail')}
      tone="link"
      leading={<IconDisc icon={Plus} />}
      trailing={null}
      disabled={create.isPending}
      onPress={() => create.mutate({ type, name })}
    />
  );
}
