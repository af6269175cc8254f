import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { EmptyState } from '@/components/design-system/EmptyState';
import { useTranslate } from '@/hooks/useTranslate';

export const SEGMENTS = ['people', 'businesses'] as const;
export type Segment = (typeof SEGMENTS)[number];

type NoContactsProps = {
  segment: Segment;
  query: string;
  isInGroup: boolean;
  /** How many the other segment would show. */
  elsewhere: number;
  onSwitch(segment: Segment): void;
  onAdd(): void;
};

export function NoContacts({ segment, query, isInGroup, elsewhere, onSwitch, onAdd }: NoContactsProps) {
  const t = useTranslate();
  const other = segment === 'people' ? 'businesses' : 'people';

  if (query || isInGroup) {
    const label = t('contacts.list.showElsewhere', { count: elsewhere, segment: t(`contacts.list.${other}`) });
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches')}
        message={t(query ? 'contacts.list.searchHint' : 'contacts.list.groupHint')}
        action={elsewhere > 0 ? { label, onPress: () => onSwitch(other) } : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon={segment === 'people' ? Users : Building2}
      title={t(`contacts.list.empty.${segment}`)}
      message={t('contacts.list.empty.message')}
      action={{ icon: Plus, label: t(`contacts.list.add.${segment}`), onPress: () => onAdd() }}
    />
  );
}
