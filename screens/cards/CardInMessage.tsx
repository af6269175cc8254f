import { View } from 'react-native';
import type { MessageCard } from '@/types/cards';
import { ContactCard } from './ContactCard';
import { EventCard } from './EventCard';

type CardInMessageProps = { card: MessageCard; roomId: string; isOwn: boolean; onLongPress?(): void };

export function CardInMessage({ card, roomId, isOwn, onLongPress }: CardInMessageProps) {
  return (
    <View testID="card" className="w-72 max-w-full rounded-card bg-card">
      {card.kind === 'event' ? (
        <EventCard eventId={card.eventId} roomId={roomId} onLongPress={onLongPress} />
      ) : (
        <ContactCard contact={card.contact} isOwn={isOwn} />
      )}
    </View>
  );
}
