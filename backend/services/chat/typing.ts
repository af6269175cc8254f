import type { Actor, ServiceContext } from '../context';
import { requireRoom } from './gate';

/** Stored nowhere. From someone who may not write, it is dropped without a word. */
export async function announceTyping({ db, publisher }: ServiceContext, actor: Actor, roomId: string) {
  const { memberIds, bar } = await requireRoom(db, actor, roomId);
  const others = memberIds.filter((id) => id !== actor.id);
  if (!bar) await publisher.publish(others, { type: 'room.typing', roomId, userId: actor.id });
}
