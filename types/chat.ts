import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Person } from './account';
import { cardSchema } from './cards';
import { failsWith, idSchema, typedText, type Page } from './fields';
import { attachmentSchema } from './files';

/** What a sender adds to a text. It travels and is stored as one value, so a new field here needs no other plumbing. */
export const sentExtrasSchema = z.object({
  /** Only the id: each reader looks the quoted message up by their own access. */
  replyToId: idSchema.optional(),
  mentionIds: z.array(idSchema).max(LIMITS.groupMaxMembers).optional(),
  card: cardSchema.optional(),
});
export type SentExtras = z.infer<typeof sentExtrasSchema>;

const reactionSchema = z.object({ emoji: z.string(), userIds: z.array(z.string()) });
export type Reaction = z.infer<typeof reactionSchema>;

/** A plain message has none of these, and deleting a message erases them all. */
const extrasSchema = sentExtrasSchema.extend({
  editedAt: z.string().optional(),
  reactions: z.array(reactionSchema).optional(),
});
export type MessageExtras = z.infer<typeof extrasSchema>;

/** What the sender did to the room, and to whom. */
const noticeSchema = z.object({
  kind: z.enum(['added', 'removed', 'left', 'renamed', 'newOwner', 'handedOver']),
  userIds: z.array(z.string()).optional(),
  title: z.string().optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const messageSchema = extrasSchema.extend({
  id: z.string(),
  roomId: z.string(),
  seq: z.number(),
  /** The room's revision at this message's latest change. */
  rev: z.number(),
  senderId: z.string(),
  clientId: z.string(),
  text: z.string().nullable(),
  attachment: attachmentSchema.nullable(),
  sentAt: z.string(),
  status: z.enum(['sent', 'deleted']),
  notice: noticeSchema.optional(),
});
export type Message = z.infer<typeof messageSchema>;

const ROOM_TYPES = ['direct', 'group'] as const;

const READ_ONLY_REASONS = ['external_chat_off', 'partner_blocked', 'partner_gone'] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

/** One member's own state in a room. It changes without the room's `rev`. */
export const roomMarkSchema = z.object({
  id: z.string(),
  readSeq: z.number(),
  pinned: z.boolean(),
  muted: z.boolean(),
  /** A direct room that was left stays out of the list for as long as this is its last message. */
  hiddenAtSeq: z.number().nullable(),
  readOnly: z.enum(READ_ONLY_REASONS).nullable(),
});
export type RoomMark = z.infer<typeof roomMarkSchema>;

/** A room as one of its members sees it. */
export const roomSchema = roomMarkSchema.extend({
  type: z.enum(ROOM_TYPES),
  title: z.string().nullable(),
  memberIds: z.array(z.string()),
  createdBy: z.string(),
  /** Null in a direct room. */
  ownerId: z.string().nullable(),
  lastMessageAt: z.string(),
  lastSeq: z.number(),
  rev: z.number(),
  /** The viewer sees the messages after this one. */
  sinceSeq: z.number(),
  unreadCount: z.number(),
});
export type Room = z.infer<typeof roomSchema>;

/** A member has read the messages after `joinedSeq`, up to `readSeq`. */
export const readerSchema = z.object({ userId: z.string(), joinedSeq: z.number(), readSeq: z.number() });
export type Reader = z.infer<typeof readerSchema>;

/** It may be blank beside a file. */
export const messageTextSchema = typedText(LIMITS.messageLength, 'message_too_long');

export const messageIdSchema = z.object({ id: idSchema });

export const messageEditSchema = messageIdSchema.extend({
  text: messageTextSchema,
  mentionIds: sentExtrasSchema.shape.mentionIds,
});
export type MessageEdit = z.infer<typeof messageEditSchema>;

export const REACTION_EMOJIS = ['👍', '✅', '❤️', '😂', '😮', '🙏'] as const;

export const reactionChangeSchema = messageIdSchema.extend({
  emoji: z.string().pipe(z.enum(REACTION_EMOJIS)),
  on: z.boolean(),
});
export type ReactionChange = z.infer<typeof reactionChangeSchema>;

const roomTitleSchema = typedText(LIMITS.roomTitleLength, 'room_title_too_long').min(
  1,
  failsWith('room_title_required'),
);

const otherMembersSchema = z
  .array(idSchema)
  .overwrite((ids) => [...new Set(ids)])
  .min(1, failsWith('no_members'))
  .max(LIMITS.groupMaxMembers - 1, failsWith('too_many_members'));

export const newRoomSchema = z
  .object({ memberIds: otherMembersSchema, title: roomTitleSchema.optional() })
  .refine(({ memberIds, title }) => memberIds.length < 2 || title !== undefined, {
    ...failsWith('room_title_required'),
    path: ['title'],
  });
export type NewRoom = z.infer<typeof newRoomSchema>;

export const roomIdSchema = z.object({ roomId: idSchema });

export const roomRenameSchema = roomIdSchema.extend({ title: roomTitleSchema });
export type RoomRename = z.infer<typeof roomRenameSchema>;

export const newMembersSchema = roomIdSchema.extend({
  memberIds: otherMembersSchema,
  shareHistory: z.boolean().optional(),
});
export type NewMembers = z.infer<typeof newMembersSchema>;

export const memberRemovalSchema = roomIdSchema.extend({ userId: idSchema });
export type MemberRemoval = z.infer<typeof memberRemovalSchema>;

export const roomPreferencesSchema = roomIdSchema.extend({
  pinned: z.boolean().optional(),
  muted: z.boolean().optional(),
});
export type RoomPreferences = z.infer<typeof roomPreferencesSchema>;

export const blockChangeSchema = z.object({ userId: idSchema, blocked: z.boolean() });
export type BlockChange = z.infer<typeof blockChangeSchema>;

export const quoteRequestSchema = roomIdSchema.extend({ id: idSchema });
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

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

type RoomChange = {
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
