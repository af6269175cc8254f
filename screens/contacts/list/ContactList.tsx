import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/design-system/IconButton';
import { IconDisc } from '@/components/design-system/IconDisc';
import { LargeHeader } from '@/components/design-system/LargeHeader';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { SearchBox } from '@/components/design-system/SearchBox';
import { Segments } from '@/components/design-system/Segments';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useUser } from '@/contexts/WorkspaceContext';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useContactSearch } from '@/hooks/contacts/useContactSearch';
import { useIsWide } from '@/hooks/useIsWide';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useOpenId } from '@/hooks/useOpenId';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { Awaiting } from '../Awaiting';
import { toggled } from '../toggled';
import { ExportSheet } from '../transfer/ExportSheet';
import { ContactRows } from './ContactRows';
import { GroupFilter } from './GroupFilter';
import { ListMenu } from './ListMenu';
import { NoContacts, SEGMENTS, type Segment } from './NoContacts';
import { SelectionBar } from './SelectionBar';

const segmentOf = ({ type }: Contact): Segment => (type === 'person' ? 'people' : 'businesses');

export function ContactList() {
  const t = useTranslate();
  const { companyName } = useUser();
  const open = useOpenDetail('/contacts');
  const book = useContactBook();
  const { contacts = [], groups = [] } = book.data ?? {};

  const [segment, setSegment] = useState<Segment>('people');
  const [query, setQuery] = useState('');
  const [chosenGroupId, setChosenGroupId] = useState<string>();
  const [sheet, setSheet] = useState<'menu' | 'export' | null>(null);
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const toggle = useCallback((id: string) => setSelectedIds((ids) => toggled(ids, id)), []);

  // Beside an open contact, the list turns to the segment that holds it.
  const contactId = useOpenId('contactId');
  const opened = useIsWide() && contactId ? contacts.find(({ id }) => id === contactId) : undefined;
  const [followed, setFollowed] = useState<Contact>();
  if (opened?.id !== followed?.id || opened?.type !== followed?.type) {
    setFollowed(opened);
    if (opened) setSegment(segmentOf(opened));
  }

  const groupId = groups.find(({ id }) => id === chosenGroupId)?.id;
  const found = useContactSearch(query);
  const { shown, elsewhere } = useMemo(() => {
    const inGroup = groupId ? found.filter(({ groupIds }) => groupIds.includes(groupId)) : found;
    const inSegment = inGroup.filter((contact) => segmentOf(contact) === segment);
    return { shown: inSegment, elsewhere: inGroup.length - inSegment.length };
  }, [found, groupId, segment]);
  const selected = selectedIds && contacts.filter(({ id }) => selectedIds.has(id));

  const add = () => open(segment === 'people' ? 'new' : 'new?type=corporation');
  const selectShown = () => setSelectedIds((ids) => new Set([...(ids ?? []), ...shown.map(({ id }) => id)]));

  const actions = selected ? (
    <>
      <IconButton kind="inset" icon={ListChecks} label={t('contacts.selection.all')} onPress={selectShown} />
      <IconButton kind="inset" icon={X} label={t('contacts.selection.stop')} onPress={() => setSelectedIds(null)} />
    </>
  ) : (
    <>
      <IconButton kind="inset" icon={Ellipsis} label={t('contacts.list.menu')} onPress={() => setSheet('menu')} />
      <IconButton kind="filled" icon={Plus} label={t('contacts.editor.new')} onPress={add} />
    </>
  );

  const directory =
    segment === 'people' && !query && !groupId && !selected ? (
      <View className="pt-4">
        <RowGroup>
          <Row
            label={t('contacts.colleagues.title')}
            terse
            detail={companyName}
            leading={<IconDisc icon={IdCard} />}
            onPress={() => open('colleagues')}
          />
        </RowGroup>
      </View>
    ) : null;

  function renderContacts() {
    if (!book.data) return <Awaiting query={book} />;
    if (shown.length === 0) {
      return (
        <>
          <View className="px-4">{directory}</View>
          <NoContacts
            segment={segment}
            query={query}
            isInGroup={!!groupId}
            elsewhere={elsewhere}
            onSwitch={setSegment}
            onAdd={add}
          />
        </>
      );
    }
    return (
      <ContactRows
        contacts={shown}
        filterKey={[segment, groupId, query].join()}
        header={directory}
        openId={opened?.id}
        selectedIds={selectedIds}
        onOpen={open}
        onToggle={toggle}
      />
    );
  }

  return (
    <View className="flex-1 bg-page">
      <LargeHeader
        title={selected ? t('contacts.selection.count', { count: selected.length }) : t('common.tabs.contacts')}
        actions={actions}
      >
        <Segments<Segment>
          label={t('contactFields.type')}
          options={SEGMENTS.map((value) => ({ value, label: t(`contacts.list.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        <SearchBox label={t('contacts.list.search')} value={query} onChangeText={setQuery} />
        <GroupFilter groups={groups} chosenId={groupId} onChoose={setChosenGroupId} onManage={() => open('groups')} />
      </LargeHeader>
      <OfflineBanner />
      <View className="flex-1">{renderContacts()}</View>
      {selected && <SelectionBar contacts={selected} onDone={() => setSelectedIds(null)} />}
      {sheet === 'menu' && (
        <ListMenu
          hasContacts={contacts.length > 0}
          onOpen={open}
          onSelect={() => setSelectedIds(new Set())}
          onExport={() => setSheet('export')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'export' && <ExportSheet onClose={() => setSheet(null)} />}
    </View>
  );
}
