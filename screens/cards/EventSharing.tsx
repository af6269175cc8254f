import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import type { CalendarEvent } from '@/types/calendar';
import { ActionTiles } from '../contacts/ActionTiles';
import { ShareSheet } from './ShareSheet';

type EventSharingProps = { event: CalendarEvent };

/** For those who may edit the event. */
export function EventSharing({ event }: EventSharingProps) {
  const t = useTranslate();
  const [purpose, setPurpose] = useState<'share' | 'help' | null>(null);

  return (
    <>
      <ActionTiles
        actions={[
          { icon: MessageCircle, label: t('cards.share.title'), onPress: () => setPurpose('share') },
          { icon: Hand, label: t('cards.share.askTitle'), onPress: () => setPurpose('help') },
        ]}
      />
      {purpose && <ShareSheet event={event} askForHelp={purpose === 'help'} onClose={() => setPurpose(null)} />}
    </>
  );
}
