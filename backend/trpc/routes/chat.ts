import { listBlocked, setBlocked } from '@/backend/services/chat/blocking';
import { catchUp } from '@/backend/services/chat/catchUp';
import { createRoom } from '@/backend/services/chat/createRoom';
import { addMembers, leaveRoom, removeMember, renameGroup } from '@/backend/services/chat/groups';
import { listReaders, setRoomPreferences } from '@/backend/services/chat/marks';
import { listFiles, listMessages, readQuoted } from '@/backend/services/chat/messageViews';
import { deleteMessage, editMessage, reactToMessage } from '@/backend/services/chat/reviseMessage';
import { listRooms } from '@/backend/services/chat/roomViews';
import {
  blockChangeSchema,
  catchUpRequestSchema,
  historyPageSchema,
  memberRemovalSchema,
  messageEditSchema,
  messageIdSchema,
  newMembersSchema,
  newRoomSchema,
  quoteRequestSchema,
  reactionChangeSchema,
  roomIdSchema,
  roomPreferencesSchema,
  roomRenameSchema,
  roomsPageSchema,
} from '@/types/chat';
import { plainJson } from '../plainJson';
import { memberProcedure, router } from '../procedures';
import { messageSearch } from './search';

export const roomsRouter = router({
  create: memberProcedure.input(newRoomSchema).mutation(({ ctx, input }) => createRoom(ctx.services, ctx.actor, input)),
  list: memberProcedure
    .input(roomsPageSchema.nullish())
    .query(({ ctx, input }) => listRooms(ctx.services, ctx.actor, input ?? {}).then(plainJson)),
  catchUp: memberProcedure
    .input(catchUpRequestSchema)
    .query(({ ctx, input }) => catchUp(ctx.services, ctx.actor, input).then(plainJson)),
  readers: memberProcedure
    .input(roomIdSchema)
    .query(({ ctx, input }) => listReaders(ctx.services, ctx.actor, input.roomId)),
  rename: memberProcedure
    .input(roomRenameSchema)
    .mutation(({ ctx, input }) => renameGroup(ctx.services, ctx.actor, input)),
  addMembers: memberProcedure
    .input(newMembersSchema)
    .mutation(({ ctx, input }) => addMembers(ctx.services, ctx.actor, input)),
  removeMember: memberProcedure
    .input(memberRemovalSchema)
    .mutation(({ ctx, input }) => removeMember(ctx.services, ctx.actor, input)),
  leave: memberProcedure
    .input(roomIdSchema)
    .mutation(({ ctx, input }) => leaveRoom(ctx.services, ctx.actor, input.roomId)),
  setPreferences: memberProcedure
    .input(roomPreferencesSchema)
    .mutation(({ ctx, input }) => setRoomPreferences(ctx.services, ctx.actor, input)),
});

export const messagesRouter = router({
  search: messageSearch,
  list: memberProcedure
    .input(historyPageSchema)
    .query(({ ctx, input }) => listMessages(ctx.services, ctx.actor, input).then(plainJson)),
  files: memberProcedure.input(historyPageSchema).query(({ ctx, input }) => listFiles(ctx.services, ctx.actor, input)),
  quoted: memberProcedure
    .input(quoteRequestSchema)
    .query(({ ctx, input }) => readQuoted(ctx.services, ctx.actor, input)),
  edit: memberProcedure
    .input(messageEditSchema)
    .mutation(({ ctx, input }) => editMessage(ctx.services, ctx.actor, input)),
  react: memberProcedure
    .input(reactionChangeSchema)
    .mutation(({ ctx, input }) => reactToMessage(ctx.services, ctx.actor, input)),
  delete: memberProcedure
    .input(messageIdSchema)
    .mutation(({ ctx, input }) => deleteMessage(ctx.services, ctx.actor, input.id)),
});

export const blocksRouter = router({
  list: memberProcedure.query(({ ctx }) => listBlocked(ctx.services, ctx.actor)),
  set: memberProcedure
    .input(blockChangeSchema)
    .mutation(({ ctx, input }) => setBlocked(ctx.services, ctx.actor, input)),
});
