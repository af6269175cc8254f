import CalendarIcon from 'lucide-react-native/icons/calendar';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, View } from 'react-native';
import { RoomLink } from '@/components/chat/RoomLink';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { EmptyState } from '@/components/design-system/EmptyState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { SearchBox } from '@/components/design-system/SearchBox';
import { Sheet } from '@/components/design-system/Sheet';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { eventPath, keyOf } from '@/domain/calendar/paths';
import { useReach } from '@/hooks/contacts/useReach';
import { useFindings } from '@/hooks/search/useFindings';
import { useNow } from '@/hooks/useNow';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHours, titleOf } from '@/lib/calendar/wording';
import { formatDate } from '@/lib/dates';
import { closeSearch } from '@/stores/oneSearch';
import type { Person } from '@/types/account';
import type { Message } from '@/types/chat';
import { MAX_QUERY_LENGTH } from '@/types/search';
import { PersonRow } from '../calendar/PersonRow';
import { ContactLink } from '../clients/ContactLink';
import { FoundGroup } from './FoundGroup';
import { HitRow } from './HitRow';

function Findings({ query }: { query: string }) {
  const t = useTranslate();
  const now = useNow();
  const openInTab = useOpenInTab();
  const { chat } = useReach();
  const { colleagues, contacts, rooms, remote } = useFindings(query);
  const { events, files, messages, people } = remote.data ?? {};

  if (!query)
    return <EmptyState icon={Search} title={t('search.one.promptTitle')} message={t('search.one.promptMessage')} />;
  if ([colleagues, contacts, rooms, events, files, messages].every((found) => found?.length === 0))
    return <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('search.one.noMatch')} />;

  function open(path: string) {
    closeSearch();
    openInTab(path);
  }

  function chatWith({ id, email }: Person) {
    closeSearch();
    void chat(email, id);
  }

  const showAllMessages = () => open(`/chats/search?q=${encodeURIComponent(query)}`);
  const renderHit = (message: Message) => (
    <HitRow
      key={message.id}
      message={message}
      sender={people?.find(({ id }) => id === message.senderId)}
      query={query}
      now={now}
      onPress={() => open(`/chats/${message.roomId}?seq=${message.seq}`)}
    />
  );
  const retry = <Button kind="link" label={t('common.retry')} onPress={() => void remote.refetch()} />;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" contentContainerClassName="gap-3 p-4">
      <FoundGroup kind="colleagues" items={colleagues}>
        {(person) => (
          <PersonRow
            key={person.id}
            person={person}
            detail={person.title ?? person.email}
            onPress={() => chatWith(person)}
          />
        )}
      </FoundGroup>
      <FoundGroup kind="contacts" items={contacts}>
        {(contact) => (
          <ContactLink key={contact.id} contact={contact} onPress={() => open(`/contacts/${contact.id}`)} />
        )}
      </FoundGroup>
      <FoundGroup kind="rooms" items={rooms}>
        {({ id }) => <RoomLink key={id} roomId={id} onPress={() => open(`/chats/${id}`)} />}
      </FoundGroup>
      <FoundGroup kind="events" items={events}>
        {(event) => (
          <Row
            key={keyOf(event)}
            label={titleOf(t, event)}
            detail={`${formatDate(t, event.start, 'weekdayDate')} · ${describeHours(t, event)}`}
            leading={<IconDisc icon={CalendarIcon} />}
            onPress={() => open(eventPath(event))}
          />
        )}
      </FoundGroup>
      <FoundGroup kind="files" items={files}>
        {renderHit}
      </FoundGroup>
      <FoundGroup kind="messages" items={messages} onShowAll={showAllMessages}>
        {renderHit}
      </FoundGroup>
      {remote.isPending && <SkeletonRows count={2} />}
      {remote.error && (
        <Banner icon={CloudAlert} message={`${t('search.one.incomplete')} ${t.failure(remote.error)}`} action={retry} />
      )}
    </ScrollView>
  );
}

type OneSearchProps = { typed: string; onType(text: string): void };

export function OneSearch({ typed, onType }: OneSearchProps) {
  const t = useTranslate();
  return (
    <Sheet holdsList title={t('search.one.title')} onClose={closeSearch}>
      <View className="px-4 pb-3">
        <SearchBox
          autoFocus
          selectTextOnFocus
          label={t('search.one.field')}
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={onType}
        />
      </View>
      <View className="flex-1 bg-page">
        <Findings query={typed.trim()} />
      </View>
    </Sheet>
  );
}
