import IdCard from 'lucide-react-native/icons/id-card';
import { useState } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Row } from '@/components/design-system/Row';
import { Screen } from '@/components/design-system/Screen';
import { SearchBox } from '@/components/design-system/SearchBox';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { matching, searchable } from '@/domain/contacts/search';
import { useColleagues } from '@/hooks/account/useColleagues';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import { Awaiting } from './Awaiting';
import { ColleagueSheet } from './ColleagueSheet';
import { ColumnList } from './ColumnList';

export function ColleaguesScreen() {
  const t = useTranslate();
  const user = useUser();
  const goBack = useGoBack('/contacts');
  const members = useColleagues();
  const colleagues = members.data?.filter(({ id }) => id !== user.id);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Person | null>(null);

  function renderColleagues() {
    if (!colleagues) return <Awaiting query={members} />;
    if (colleagues.length === 0)
      return (
        <EmptyState icon={IdCard} title={t('contacts.colleagues.none')} message={t('common.people.colleagueHint')} />
      );
    const matches = matching(query);
    return (
      <ColumnList
        header={<SearchBox label={t('common.people.searchColleagues')} value={query} onChangeText={setQuery} />}
        items={colleagues.filter(
          ({ displayName, title, email }) => !query || matches(searchable([displayName, title, email])),
        )}
        keyOf={({ id }) => id}
        renderRow={(person) => (
          <Row
            terse
            label={person.displayName}
            detail={person.title ?? person.email}
            leading={<PersonAvatar person={person} />}
            onPress={() => setChosen(person)}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <CompactBar title={t('contacts.colleagues.title')} subtitle={user.companyName} onBack={goBack} />
      <PaneOfflineBanner />
      {renderColleagues()}
      {chosen && <ColleagueSheet colleague={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
