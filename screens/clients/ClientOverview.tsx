import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { RoomLink } from '@/components/chat/RoomLink';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useClientPage } from '@/hooks/clients/useClientPage';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { SharedFile } from '../chat/details/SharedFile';
import { ClientEvents } from './ClientEvents';
import { ClientPeople } from './ClientPeople';

type ClientOverviewProps = { client: Contact };

/** What a business's page gathers from the calendar, the contacts and the chats. */
export function ClientOverview({ client }: ClientOverviewProps) {
  const t = useTranslate();
  const open = useOpenInTab();
  const { data: page, error, refetch } = useClientPage(client.id);

  if (!page) {
    const retry = <Button kind="link" label={t('common.retry')} onPress={() => void refetch()} />;
    return error ? <Banner icon={CloudAlert} message={t.failure(error)} action={retry} /> : <SkeletonRows count={3} />;
  }

  return (
    <>
      <ClientEvents when="coming" occurrences={page.coming} />
      <ClientPeople client={client} page={page} />
      <RowGroup label={t('clients.chatsAndFiles')}>
        {page.roomIds.map((roomId) => (
          <RoomLink key={roomId} roomId={roomId} onPress={() => open(`/chats/${roomId}`)} />
        ))}
        {page.files.map((message) => (
          <SharedFile key={message.id} message={message} />
        ))}
        {page.roomIds.length === 0 && <Row label={t('clients.noChats')} detail={t('clients.noChatsDetail')} />}
      </RowGroup>
      <ClientEvents when="past" occurrences={page.past} />
    </>
  );
}
