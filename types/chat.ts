import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Person } from './account';
import { failsWith, idSchema, typedText, type Page } from './fields';

export const messageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  seq: z.number(),
  /** The room's revision at this message's latest change. */
  rev: z.number(),
  senderId: z.string(),
  clientId: z.string(),
  text: z.string().nullable(),
  attachment: z.null(),
  sentAt: z.string(),
  status: z.enum(['sent', 'deleted']),
});
export type Message = z.infer<typeof messageSchema>;

export const ROOM_TYPES = ['direct', 'group'] as const;

/** One member's own state in a room. It changes without the room's `rev`. */
export const roomMarkSchema = z.object({ id: z.string(), readSeq: z.number() });
export type RoomMark = z.infer<typeof roomMarkSchema>;

/** A room as one of its members sees it. */
export const roomSchema = roomMarkSchema.extend({
  type: z.enum(ROOM_TYPES),
  title: z.string().nullable(),
  memberIds: z.array(z.string()),
  createdBy: z.string(),
  lastMessageAt: z.string(),
  lastSeq: z.number(),
  rev: z.number(),
  /** The viewer sees the messages after this one. */
  sinceSeq: z.number(),
  unreadCount: z.number(),
});
export type Room = z.infer<typeof roomSchema>;

export const messageTextSchema = typedText(LIMITS.messageLength, 'message_too_long').min(1, failsWith('empty_message'));

export const roomTitleSchema = typedText(LIMITS.roomTitleLength, 'room_title_too_long').min(
  1,
  failsWith('room_title_required'),
);

export const newRoomSchema = z
  .object({
    memberIds: z
      .array(idSchema)
      .overwrite((ids) => [...new Set(ids)])
      .min(1, failsWith('no_members'))
      .max(LIMITS.groupMaxMembers - 1, failsWith('too_many_members')),
    title: roomTitleSchema.optional(),
  })
  .refine(({ memberIds, title }) => memberIds.length < 2 || title !== undefined, {
    ...failsWith('room_title_required'),
    path: ['title'],
  });
export type NewRoom = z.infer<typeof newRoomSchema>;

export const roomsPageSchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('/'))
    .pipe(z.tuple([z.iso.datetime(), z.uuid()]))
    .nullish(),
});
export type RoomsPageRequest = z.infer<typeof roomsPageSchema>;

/** The cursor is a `seq`: the page holds the messages before it. */
export const historyPageSchema = z.object({
  roomId: idSchema,
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .nullish(),
});
export type HistoryPageRequest = z.infer<typeof historyPageSchema>;

export const catchUpRequestSchema = z.object({
  epoch: z.string().max(64).nullable(),
  rooms: z.record(z.uuid(), z.object({ rev: z.int32().nonnegative(), readSeq: z.int32().nonnegative() })),
  peopleVersion: z.string().max(64).nullable(),
});
export type CatchUpRequest = z.infer<typeof catchUpRequestSchema>;

export type HistoryPage = Page<Message> & {
  people: Person[];
  /** The room's `revisionsOf` when the page was read. */
  revisions: number;
};

/** How many of a room's changes were not new messages. While it stands still, older messages are as they were. */
export const revisionsOf = (room: Pick<Room, 'rev' | 'lastSeq'>) => room.rev - room.lastSeq;

export type RoomChange = {
  room: Room;
  /** Oldest first: the rows that changed since the client's `rev` or, with `reload`, the newest one alone. */
  messages: Message[];
  reload: boolean;
};

export type CatchUp = {
  epoch: string;
  /** One for each room that the caller is in now. */
  marks: RoomMark[];
  changes: RoomChange[];
  /** Empty when the caller's `peopleVersion` still holds. */
  people: Person[];
  peopleVersion: string;
};
