import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/design-system/Chip';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { RowGroup } from '@/components/design-system/RowGroup';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { useUser } from '@/contexts/WorkspaceContext';
import { mayManageGroup } from '@/domain/contacts/details';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useTranslate } from '@/hooks/useTranslate';
import type { ContactGroup } from '@/types/contacts/contact';
import { GroupSheet } from '../groups/GroupSheet';
import { toggled } from '../toggled';
import type { ContactForm } from './useContactForm';

type GroupChoiceProps = { form: ContactForm; mayShare: boolean };

/** Groups and sharing together, since company groups hold only shared contacts. */
export function GroupChoice({ form, mayShare }: GroupChoiceProps) {
  const t = useTranslate();
  const user = useUser();
  const { groups = [] } = useContactBook().data ?? {};
  const [isCreating, setIsCreating] = useState(false);
  const { groupIds, shared } = form.values;
  const personal = groups.filter(({ scope }) => scope === 'personal');

  const toggle = ({ id, scope }: ContactGroup) =>
    void form.setValues({
      ...form.values,
      groupIds: [...toggled(groupIds, id)].sort(),
      shared: shared || scope === 'company',
    });

  function setShared(isShared: boolean) {
    const kept = groupIds.filter((id) => isShared || personal.some((group) => group.id === id));
    void form.setValues({ ...form.values, shared: isShared, groupIds: kept });
  }

  return (
    <>
      {mayShare && (
        <RowGroup>
          <SwitchRow
            label={t('contacts.sharing.share')}
            detail={t('contacts.sharing.detail')}
            checked={shared}
            onChange={setShared}
          />
        </RowGroup>
      )}
      <View>
        <SectionLabel>{t('contactFields.groups')}</SectionLabel>
        <View className="-mt-1.5 flex-row flex-wrap gap-x-2">
          {(shared ? groups : personal).map((group) => {
            const isIn = groupIds.includes(group.id);
            return (
              <Chip
                key={group.id}
                role="checkbox"
                aria-checked={isIn}
                label={group.name}
                chosen={isIn}
                icon={isIn ? Check : undefined}
                disabled={!mayManageGroup(user, group)}
                onPress={() => toggle(group)}
              />
            );
          })}
          <Chip icon={Plus} label={t('contacts.groups.new')} onPress={() => setIsCreating(true)} />
        </View>
      </View>
      {isCreating && <GroupSheet onCreated={toggle} onClose={() => setIsCreating(false)} />}
    </>
  );
}
