import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { CheckRow } from '@/components/design-system/ChoiceRows';
import { Glyph } from '@/components/design-system/Glyph';
import { Row } from '@/components/design-system/Row';
import { Sheet } from '@/components/design-system/Sheet';
import { Tag } from '@/components/design-system/Tag';
import { useUser } from '@/contexts/WorkspaceContext';
import { mayManageGroup } from '@/domain/contacts/details';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact, ContactGroup } from '@/types/contacts/contact';
import { GroupSheet } from './GroupSheet';

type GroupingSheetProps = { contacts: Contact[]; onDone(): void; onClose(): void };

/** Puts contacts into a group, or takes them out of one that holds them all. */
export function GroupingSheet({ contacts, onDone, onClose }: GroupingSheetProps) {
  const t = useTranslate();
  const user = useUser();
  const { addTo, removeFrom } = useContactActions();
  const groups = useContactBook().data?.groups.filter((group) => mayManageGroup(user, group));
  const [isCreating, setIsCreating] = useState(false);

  async function move(group: ContactGroup, isJoining = true) {
    if (await (isJoining ? addTo : removeFrom)(group, contacts)) onDone();
  }

  if (isCreating) return <GroupSheet onCreated={move} onClose={onClose} />;
  return (
    <Sheet title={t('contactFields.groups')} onClose={onClose}>
      {groups?.map((group) => (
        <CheckRow
          key={group.id}
          label={group.name}
          tag={group.scope === 'company' && <Tag label={t('contacts.sharedTag')} />}
          checked={contacts.every(({ groupIds }) => groupIds.includes(group.id))}
          onChange={(isJoining) => void move(group, isJoining)}
        />
      ))}
      <Row
        label={t('contacts.groups.new')}
        tone="link"
        trailing={<Glyph icon={Plus} tone="link" size={24} />}
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
