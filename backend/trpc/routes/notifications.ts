import { changeNotificationSettings, readNotificationSettings } from '@/backend/services/notifications/settings';
import { notificationChangesSchema } from '@/types/notifications';
import { memberProcedure, router } from '../procedures';

export const notificationsRouter = router({
  settings: memberProcedure.query(({ ctx }) => readNotificationSettings(ctx.services, ctx.actor)),
  changeSettings: memberProcedure
    .input(notificationChangesSchema)
    .mutation(({ ctx, input }) => changeNotificationSettings(ctx.services, ctx.actor, input)),
});
