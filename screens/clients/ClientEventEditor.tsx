import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { RowGroup } from '@/components/design-system/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import type { EventDraft } from '@/domain/calendar/draft';
import { eventPath } from '@/domain/calendar/paths';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import type { Person } from '@/types/account';
import type { CalendarEvent } from '@/types/calendar';
import type { Contact } from '@/types/contacts/contact';
import { NewEventEditor } from '../calendar/editor/NewEventEditor';
import type { EventForm } from '../calendar/editor/useEventForm';
import { OutsiderRow } from '../cards/OutsiderRow';
import { ClientChoice } from './ClientChoice';

type ClientEventEditorProps = {
  prefill?: Partial<EventDraft>;
  client: Contact | undefined;
  /** Offered as invitees, unticked. */
  outsiders?: Person[];
  needsTime?: boolean;
  onClose(): void;
};

/** The editor for an event that begins in a chat or on a client's page. Saving leads to the event. */
export function ClientEventEditor({
  prefill = {},
  outsiders = [],
  needsTime,
  onClose,
  ...given
}: ClientEventEditorProps) {
  const t = useTranslate();
  const { api, trpc, queryClient } = useServices();
  const open = useOpenInTab();
  const [client, setClient] = useState(given.client);

  function finish(event: CalendarEvent) {
    onClose();
    open(eventPath(event));
    if (!client) return;
    api.clients.tie.mutate({ kind: 'event', id: event.id, clientId: client.id }).then(
      () => queryClient.invalidateQueries(trpc.clients.pathFilter()),
      () => showToast({ tone: 'bad', message: t('clients.tie.failed') }),
    );
  }

  function renderMore({ values: { invitees }, setFieldValue }: EventForm) {
    const invite = (person: Person, isInvited: boolean) =>
      void setFieldValue('invitees', isInvited ? [...invitees, person] : invitees.filter(({ id }) => id !== person.id));
    return (
      <>
        <RowGroup label={t('clients.fromMessage.outsiders')}>
          {outsiders.map((person) => (
            <OutsiderRow
              key={person.id}
              person={person}
              checked={invitees.some(({ id }) => id === person.id)}
              onChange={(checked) => invite(person, checked)}
            />
          ))}
        </RowGroup>
        <ClientChoice
          client={client}
          effect={`${t('clients.tie.hidden')} ${t('clients.tie.event')}`}
          onChange={setClient}
        />
        {client && (
          <AppText variant="detail" tone="secondary" className="px-1">
            {t('clients.tie.event')}
          </AppText>
        )}
      </>
    );
  }

  return (
    <NewEventEditor
      prefill={prefill}
      aboveTimes={needsTime && <Banner tone="external" icon={Clock} message={t('clients.fromMessage.pickTime')} />}
      renderMore={renderMore}
      onSaved={finish}
      onClose={onClose}
    />
  );
}
