import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { isAllowed, type PermissionName } from '@/lib/device/permissions/DevicePermissions';
import { unsubscribeAll } from '@/lib/Signal';

const keyOf = (name: PermissionName) => ['permission', name];

/** A permission as it stands, also after a change in the device's settings. `status` is undefined until it is read. */
export function usePermission(name: PermissionName) {
  const { device, queryClient } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: keyOf(name),
    queryFn: () => device.permissions.status(name),
    staleTime: 0,
  });

  useEffect(() => {
    const reread = () => void refetch();
    const stopWatching = device.permissions.watch?.(name, reread);
    return unsubscribeAll(device.onForeground(reread), () => stopWatching?.());
  }, [device, name, refetch]);

  /** Call it at the moment of use. Resolves with whether the feature may go ahead. */
  const request = useCallback(async () => {
    const answer = await device.permissions.request(name);
    await queryClient.cancelQueries({ queryKey: keyOf(name) });
    queryClient.setQueryData(keyOf(name), answer);
    return isAllowed(answer);
  }, [device, name, queryClient]);

  return { status, isAllowed: isAllowed(status), isDenied: status === 'denied', request };
}
