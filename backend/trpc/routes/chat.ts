import { catchUp } from '@/backend/services/chat/catchUp';
import { createRoom } from '@/backend/services/chat/createRoom';
import { listMessages } from '@/backend/services/chat/messageViews';
import { listRooms } from '@/backend/services/chat/roomViews';
import { catchUpRequestSchema, historyPageSchema, newRoomSchema, roomsPageSchema } from '@/types/chat';
import { memberProcedure, router } from '../procedures';

export const roomsRouter = router({
  create: memberProcedure.input(newRoomSchema).mutation(({ ctx, input }) => createRoom(ctx.services, ctx.actor, input)),
  list: memberProcedure
    .input(roomsPageSchema.nullish())
    .query(({ ctx, input }) => listRooms(ctx.services, ctx.actor, input ?? {})),
  catchUp: memberProcedure
    .input(catchUpRequestSchema)
    .query(({ ctx, input }) => catchUp(ctx.services, ctx.actor, input)),
});

export const messagesRouter = router({
  list: memberProcedure
    .input(historyPageSchema)
    .query(({ ctx, input }) => listMessages(ctx.services, ctx.actor, input)),
});
