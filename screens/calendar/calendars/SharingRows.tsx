import { useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { ActionPair } from '@/components/design-system/ActionPair';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Segments } from '@/components/design-system/Segments';
import { Sheet } from '@/components/design-system/Sheet';
import { OptionSheet } from '@/components/pickers/OptionSheet';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useColleagues } from '@/hooks/account/useColleagues';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/lib/i18n';
import { showToast } from '@/stores/overlays';
import type { Person } from '@/types/account';
import { SHARE_LEVELS, type ShareLevel } from '@/types/calendar';
import { PersonRow } from '../PersonRow';

const levelOptions = (t: Translate) =>
  SHARE_LEVELS.map((value) => ({ value, label: t(`calendar.sharing.levels.${value}`) }));

function useSharing(calendarId: string) {
  const { share } = useServices().api.calendars;
  return useCalendarAction(({ people, access }: { people: Person[]; access: ShareLevel | null }) =>
    Promise.all(people.map(({ id }) => share.mutate({ calendarId, userId: id, access }))),
  );
}

type NewSharesSheetProps = { calendarId: string; excludedIds: string[]; onClose(): void };

function NewSharesSheet({ calendarId, excludedIds, onClose }: NewSharesSheetProps) {
  const t = useTranslate();
  const sharing = useSharing(calendarId);
  const [people, setPeople] = useState<Person[]>([]);
  const [access, setAccess] = useState<ShareLevel>('view');

  const share = () => sharing.mutate({ people, access }, { onSuccess: onClose });
  const footer = (
    <>
      <Segments<ShareLevel>
        label={t('calendar.sharing.access')}
        options={levelOptions(t)}
        value={access}
        onChange={setAccess}
      />
      <ActionPair
        onCancel={onClose}
        action={{
          label: t('calendar.sharing.confirm'),
          disabled: people.length === 0,
          busy: sharing.isPending,
          onPress: share,
        }}
      />
    </>
  );
  return (
    <Sheet holdsList title={t('calendar.sharing.add')} onClose={onClose} footer={footer}>
      <PeoplePicker picked={people} onChange={setPeople} withOutsiders={false} excludedIds={excludedIds} />
    </Sheet>
  );
}

type SharingRowsProps = { calendarId: string };

export function SharingRows({ calendarId }: SharingRowsProps) {
  const t = useTranslate();
  const shares = useQuery(useServices().trpc.calendars.shares.queryOptions({ calendarId }));
  const user = useUser();
  const colleagues = useColleagues();
  const sharing = useSharing(calendarId);
  const [isAdding, setIsAdding] = useState(false);
  const [edited, setEdited] = useState<Person>();
  const levels = new Map(shares.data?.map(({ userId, access }) => [userId, access]));
  const isSharedWithAll = levels.size > 0 && colleagues.data?.every(({ id }) => id === user.id || levels.has(id));
  const failed = [shares, colleagues].find(({ data, error }) => error && !data);

  function change(person: Person, level: ShareLevel | 'none') {
    const people = [person];
    if (level !== 'none') return sharing.mutate({ people, access: level });
    const action = {
      label: t('common.undo'),
      onPress: () => sharing.mutate({ people, access: levels.get(person.id) ?? null }),
    };
    const message = t('calendar.sharing.stopped', { name: person.displayName });
    sharing.mutate({ people, access: null }, { onSuccess: () => showToast({ message, action }) });
  }

  return (
    <>
      <RowGroup label={t('calendar.sharing.title')}>
        {colleagues.data?.map((person) => {
          const level = levels.get(person.id);
          return (
            level && (
              <PersonRow
                key={person.id}
                person={person}
                detail={t(`calendar.sharing.levels.${level}`)}
                onPress={() => setEdited(person)}
              />
            )
          );
        })}
        {!isSharedWithAll && (
          <Row
            label={t('calendar.sharing.add')}
            leading={<IconDisc icon={UserPlus} />}
            onPress={() => setIsAdding(true)}
          />
        )}
      </RowGroup>
      {failed && (
        <Banner
          icon={CloudAlert}
          message={t.failure(failed.error)}
          action={<Button kind="link" label={t('common.retry')} onPress={() => void failed.refetch()} />}
        />
      )}
      {isAdding && (
        <NewSharesSheet calendarId={calendarId} excludedIds={[...levels.keys()]} onClose={() => setIsAdding(false)} />
      )}
      {edited && (
        <OptionSheet<ShareLevel | 'none'>
          title={edited.displayName}
          options={[...levelOptions(t), { value: 'none', label: t('calendar.sharing.stop') }]}
          value={levels.get(edited.id)}
          onChange={(level) => change(edited, level)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
