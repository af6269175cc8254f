import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { ErrorState } from '@/components/design-system/ErrorState';
import { LongList } from '@/components/design-system/LongList';
import { Row } from '@/components/design-system/Row';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { SearchBox } from '@/components/design-system/SearchBox';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { Tag } from '@/components/design-system/Tag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useServices } from '@/contexts/ServicesContext';
import { containing } from '@/domain/textMatch';
import { useHeldList } from '@/hooks/useHeldList';
import { useTranslate } from '@/hooks/useTranslate';
import type { Member } from '@/types/company';
import { HandoverSheet } from '../clients/HandoverSheet';
import { MemberMenu } from './MemberMenu';

function StandingTag({ member }: { member: Member }) {
  const t = useTranslate();
  if (!member.active) return <Tag label={t('admin.members.deactivated')} />;
  return member.role === 'admin' && <Tag tone="link" label={t('admin.members.admin')} />;
}

export function Members() {
  const t = useTranslate();
  const { api, trpc } = useServices();
  const members = useHeldList(trpc.company.members.queryKey(), api.company.members.query);
  const [query, setQuery] = useState('');
  const [leaver, setLeaver] = useState<Member | null>(null);
  const [chosen, setChosen] = useState<Member | null>(null);

  if (members.isLoadingError) return <ErrorState error={members.error} onRetry={members.refetch} />;
  const matches = containing(query);
  const found = members.data?.filter(({ displayName, title, email }) => matches(displayName, title, email)) ?? [];
  const whenEmpty = members.isPending ? (
    <SkeletonRows />
  ) : (
    <AppText tone="secondary" className="p-6 text-center">
      {t('common.noMatches')}
    </AppText>
  );

  return (
    <View className="w-full max-w-2xl flex-1 gap-3 self-center px-4 pt-4">
      <SearchBox label={t('admin.members.search')} value={query} onChangeText={setQuery} />
      <LongList
        data={found}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListEmptyComponent={whenEmpty}
        renderItem={({ item: member, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === found.length - 1}>
            <Row
              label={member.displayName}
              detail={[member.title, member.email].filter(Boolean).join(' · ')}
              leading={<PersonAvatar person={member} />}
              tag={<StandingTag member={member} />}
              onPress={() => setChosen(member)}
            />
          </GroupedItem>
        )}
      />
      {chosen && <MemberMenu member={chosen} onHandOver={() => setLeaver(chosen)} onClose={() => setChosen(null)} />}
      {leaver && <HandoverSheet leaver={leaver} members={members.data ?? []} onClose={() => setLeaver(null)} />}
    </View>
  );
}
