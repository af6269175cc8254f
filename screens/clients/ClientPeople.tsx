import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Tag } from '@/components/design-system/Tag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { PersonSheet } from '@/components/pickers/PersonSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { mayEditContact } from '@/domain/contacts/details';
import { useColleagues } from '@/hooks/account/useColleagues';
import { useTying } from '@/hooks/clients/useTie';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslate } from '@/hooks/useTranslate';
import type { ClientPage } from '@/types/clients';
import type { Contact } from '@/types/contacts/contact';
import { ContactChooser } from './ContactChooser';
import { ContactLink } from './ContactLink';

type ClientPeopleProps = { client: Contact; page: ClientPage };

export function ClientPeople({ client, page: { keeper, personIds } }: ClientPeopleProps) {
  const t = useTranslate();
  const router = useRouter();
  const { api, trpc, queryClient } = useServices();
  const tie = useTying();
  const attempt = useAttempt();
  const colleagues = useColleagues().data ?? [];
  const contacts = useContactBook().data?.contacts;
  const people = personIds.flatMap((personId) => contacts?.find(({ id }) => id === personId) ?? []);
  const mayAssign = mayEditContact(useUser(), client) && client.shared;
  const [sheet, setSheet] = useState<'person' | 'keeper' | null>(null);
  const close = () => setSheet(null);

  function addPerson({ id }: Contact) {
    close();
    void tie({ kind: 'person', id }, client.id);
  }

  async function assign(userId: string) {
    await attempt(api.clients.setKeeper.mutate({ clientId: client.id, userId }));
    await queryClient.invalidateQueries(trpc.clients.page.pathFilter());
  }

  return (
    <>
      <RowGroup label={t('clients.people')}>
        {people.map((person) => (
          <ContactLink key={person.id} contact={person} onPress={() => router.push(`/contacts/${person.id}`)} />
        ))}
        <Row
          label={keeper.displayName}
          detail={t('clients.keeper')}
          leading={<PersonAvatar person={keeper} />}
          tag={!keeper.active && <Tag label={t('admin.members.deactivated')} />}
          onPress={mayAssign ? () => setSheet('keeper') : undefined}
        />
        <Row
          label={t('clients.addPerson')}
          tone="link"
          leading={<IconDisc icon={UserPlus} />}
          trailing={null}
          onPress={() => setSheet('person')}
        />
      </RowGroup>
      {sheet === 'person' && (
        <ContactChooser
          title={t('clients.addPerson')}
          whenNone={t('clients.noPeople')}
          newType="person"
          offers={({ id, type }) => type === 'person' && !personIds.includes(id)}
          onChoose={addPerson}
          onClose={close}
        />
      )}
      {sheet === 'keeper' && (
        <PersonSheet
          title={t('clients.chooseKeeper')}
          people={colleagues}
          value={keeper.id}
          onChange={assign}
          onClose={close}
        />
      )}
    </>
  );
}
