import Link from 'lucide-react-native/icons/link';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { useUser } from '@/contexts/WorkspaceContext';
import { useColleagues } from '@/hooks/account/useColleagues';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { GroupingSheet } from '../groups/GroupingSheet';

type ContactStandingProps = { contact: Contact };

/** Its groups, who can see it, and whether it is linked. */
export function ContactStanding({ contact }: ContactStandingProps) {
  const t = useTranslate();
  const { share } = useContactActions();
  const isOwn = contact.ownerId === useUser().id;
  const colleagues = useColleagues({ enabled: !isOwn });
  const owner = colleagues.data?.find(({ id }) => id === contact.ownerId);
  const groups = useContactBook().data?.groups.filter(({ id }) => contact.groupIds.includes(id));
  const [isGrouping, setIsGrouping] = useState(false);
  const stopGrouping = () => setIsGrouping(false);

  return (
    <>
      <RowGroup>
        {contact.linkEnabled && (
          <Row
            label={t('contacts.link.linked')}
            detail={t('contacts.link.linkedDetail')}
            leading={<IconDisc icon={Link} />}
          />
        )}
        <Row
          label={t('contactFields.groups')}
          detail={groups?.map(({ name }) => name).join(', ') || t('contacts.groups.none')}
          leading={<IconDisc icon={Tags} />}
          onPress={() => setIsGrouping(true)}
        />
        {isOwn ? (
          <SwitchRow
            label={t('contacts.sharing.share')}
            detail={t(contact.shared ? 'contacts.sharing.detail' : 'contacts.sharing.privateDetail')}
            leading={<IconDisc icon={Users} />}
            checked={contact.shared}
            onChange={(shared) => void share([contact], shared)}
          />
        ) : (
          <Row
            label={owner ? t('contacts.sharing.sharedBy', { name: owner.displayName }) : t('contacts.sharing.shared')}
            detail={t('contacts.sharing.detail')}
            leading={<IconDisc icon={Users} />}
          />
        )}
      </RowGroup>
      {isGrouping && <GroupingSheet contacts={[contact]} onDone={stopGrouping} onClose={stopGrouping} />}
    </>
  );
}
