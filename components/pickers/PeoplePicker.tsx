import UserSearch from 'lucide-react-native/icons/user-search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LongList } from '@/components/design-system/LongList';
import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { affiliationOf } from '@/domain/names';
import { usePeopleSearch } from '@/hooks/account/usePeopleSearch';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { hasKeyboard } from '@/lib/hasKeyboard';
import type { Person } from '@/types/account';
import { emailSchema } from '@/types/fields';
import { Chip } from '../design-system/Chip';
import { CheckRow } from '../design-system/ChoiceRows';
import { EmptyState } from '../design-system/EmptyState';
import { ErrorState } from '../design-system/ErrorState';
import { GroupedItem } from '../design-system/RowGroup';
import { SearchBox } from '../design-system/SearchBox';
import { SkeletonRows } from '../design-system/SkeletonRows';
import { ExternalTag } from '../ExternalTag';
import { PersonAvatar } from '../PersonAvatar';

type PeoplePickerProps = {
  picked: Person[];
  onChange(picked: Person[]): void;
  /** Whether people at other companies can be found, by their exact address. */
  withOutsiders: boolean;
  /** Besides the user, who is never offered. */
  excludedIds?: string[];
  /** Stands after a colleague's name. */
  tagFor?(person: Person): ReactNode;
  /** On a page the rows stand on a card; a sheet is one already. */
  isOnPage?: boolean;
};

/** Fills its parent with a search field, the people picked so far, and a list to tick. */
export function PeoplePicker({
  picked,
  onChange,
  withOutsiders,
  tagFor,
  isOnPage,
  excludedIds = [],
}: PeoplePickerProps) {
  const t = useTranslate();
  const user = useUser();
  const [query, setQuery] = useState('');
  const search = usePeopleSearch(query, { withOutsiders });
  const offered = search.people.filter(({ id }) => id !== user.id && !excludedIds.includes(id));

  const drop = (person: Person) => onChange(picked.filter(({ id }) => id !== person.id));

  function pick(person: Person) {
    onChange([...picked, person]);
    setQuery('');
  }

  function renderPerson({ item: person, index }: { item: Person; index: number }) {
    const isOutsider = isExternal(person, user);
    const row = (
      <CheckRow
        label={person.displayName}
        detail={isOutsider ? affiliationOf(person) : (person.title ?? person.email)}
        leading={<PersonAvatar person={person} />}
        tag={isOutsider ? <ExternalTag /> : tagFor?.(person)}
        checked={picked.some(({ id }) => id === person.id)}
        onChange={(checked) => (checked ? pick(person) : drop(person))}
      />
    );
    if (!isOnPage) return row;
    return (
      <GroupedItem isFirst={index === 0} isLast={index === offered.length - 1}>
        {row}
      </GroupedItem>
    );
  }

  function renderWithoutPeople() {
    if (search.error) return <ErrorState error={search.error} onRetry={search.retry} />;
    if (search.isLoading) return <SkeletonRows count={3} className={classes(isOnPage && 'px-4')} />;
    const title = t(query ? 'common.people.noMatch' : 'common.people.noColleagues');
    const outsiderHint = emailSchema.safeParse(query).success ? 'unreachable' : 'outsiderHint';
    const message = t(`common.people.${withOutsiders ? outsiderHint : 'colleagueHint'}`);
    return <EmptyState icon={UserSearch} title={title} message={message} />;
  }

  return (
    <View className="w-full max-w-2xl flex-1 self-center">
      <View className={classes('gap-1 px-4', isOnPage ? 'py-3' : 'pb-2')}>
        <SearchBox
          autoFocus={isOnPage && hasKeyboard()}
          label={t(withOutsiders ? 'common.people.searchAll' : 'common.people.searchColleagues')}
          value={query}
          onChangeText={setQuery}
        />
        {picked.length > 0 && (
          <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
            {picked.map((person) => (
              <Chip
                key={person.id}
                chosen
                icon={X}
                text={person.displayName}
                label={t('common.removeNamed', { name: person.displayName })}
                onPress={() => drop(person)}
              />
            ))}
          </ScrollView>
        )}
      </View>
      {offered.length === 0 ? (
        renderWithoutPeople()
      ) : (
        <LongList
          data={offered}
          keyExtractor={({ id }) => id}
          renderItem={renderPerson}
          contentContainerStyle={{ paddingHorizontal: isOnPage ? 16 : 0, paddingBottom: 16 }}
        />
      )}
    </View>
  );
}
