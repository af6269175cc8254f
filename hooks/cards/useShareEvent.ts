import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { nameOf } from '@/domain/calendar/paths';
import { haptic } from '@/lib/haptics';
import type { CalendarEvent } from '@/types/calendar';
import type { RoomInvitation } from '@/types/cards';
import { useOfferResend } from '../calendar/useOfferResend';

/** Invites first, so that the card never reaches someone before the access to read it does. */
export function useShareEvent(event: CalendarEvent) {
  const { api } = useServices();
  const { queue } = useWorkspace().chat;
  const offerResend = useOfferResend();

  return async (choices: Omit<RoomInvitation, 'id'>) => {
    const { unmailed } = await api.cards.inviteRoom.mutate({ ...nameOf(event), ...choices });
    await queue.enqueue({ roomId: choices.roomId, extras: { card: { kind: 'event', eventId: event.id } } });
    haptic('success');
    void offerResend(unmailed);
  };
}
