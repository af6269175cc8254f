import { useClientPage } from '@/hooks/clients/useClientPage';
import { useTie } from '@/hooks/clients/useTie';
import { ClientEvents } from './ClientEvents';
import { TiedClient } from './TiedClient';

type RoomClientProps = { roomId: string };

/** A room's client and what is planned with it, for the panel beside the room. */
export function RoomClient({ roomId }: RoomClientProps) {
  const subject = { kind: 'room', id: roomId } as const;
  const page = useClientPage(useTie(subject).client?.id).data;

  return (
    <>
      <TiedClient subject={subject} />
      {page && <ClientEvents when="coming" occurrences={page.coming} />}
    </>
  );
}
