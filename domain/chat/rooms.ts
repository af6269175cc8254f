import type { Person } from '@/types/account';
import type { Room } from '@/types/chat';

export type Viewpoint = { userId: string; people: Record<string, Person> };

/** The other person in a direct room. */
export function partnerIn(room: Room, { userId, people }: Viewpoint) {
  const partnerId = room.type === 'direct' ? room.memberIds.find((id) => id !== userId) : undefined;
  return partnerId ? people[partnerId] : undefined;
}

export const titleOf = (room: Room, viewpoint: Viewpoint) =>
  room.title ?? partnerIn(room, viewpoint)?.displayName ?? '';

export const latestFirst = (one: Room, other: Room) => Date.parse(other.lastMessageAt) - Date.parse(one.lastMessageAt);

/** "External" is relative to the viewer. */
export const isExternal = (person: Pick<Person, 'companyId'>, viewer: Pick<Person, 'companyId'>) =>
  person.companyId !== viewer.companyId;

export function outsidersIn(room: Room, { userId, people }: Viewpoint) {
  const viewer = people[userId];
  return room.memberIds.flatMap((id) => people[id] ?? []).filter((person) => viewer && isExternal(person, viewer));
}
