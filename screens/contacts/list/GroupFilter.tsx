import { ScrollView } from 'react-native';
import { Chip } from '@/components/design-system/Chip';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import type { ContactGroup } from '@/types/contacts/contact';

type GroupFilterProps = {
  groups: ContactGroup[];
  chosenId: string | undefined;
  onChoose(id: string | undefined): void;
  onManage(): void;
};

export function GroupFilter({ groups, chosenId, onChoose, onManage }: GroupFilterProps) {
  const t = useTranslate();
  // A mouse cannot swipe sideways.
  const wraps = useIsWide();
  return (
    <ScrollView
      horizontal={!wraps}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1.5 max-h-28"
      contentContainerClassName={classes('flex-row gap-x-2 px-5', wraps && 'flex-wrap')}
    >
      {[{ id: undefined, name: t('contacts.list.all') }, ...groups].map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          aria-checked={id === chosenId}
          label={name}
          chosen={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
      <Chip label={t('contacts.list.manageGroups')} onPress={() => onManage()} />
    </ScrollView>
  );
}
