import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { NotificationChanges, NotificationSettings } from '@/types/notifications';
import { showFailure } from '../showFailure';

/** A change shows at once. If it cannot be saved, it is taken back and the reason is shown. */
export function useNotificationSettings() {
  const { trpc, queryClient } = useServices();
  const { settings: reading, changeSettings: changing } = trpc.notifications;
  const { data: saved, error, refetch } = useQuery(reading.queryOptions());

  const { mutate } = useMutation(
    changing.mutationOptions({
      // One after the other, so that the last press is the one that holds.
      scope: { id: 'notification-settings' },
      onSuccess: (settings) => void queryClient.setQueryData(reading.queryKey(), settings),
      onError: showFailure,
    }),
  );
  const unsaved = useMutationState({
    filters: { mutationKey: changing.mutationKey(), status: 'pending' },
    select: ({ state }) => state.variables as NotificationChanges,
  });

  const settings = saved && unsaved.reduce<NotificationSettings>((all, changes) => ({ ...all, ...changes }), saved);
  return { settings, error, refetch, change: (changes: NotificationChanges) => mutate(changes) };
}
