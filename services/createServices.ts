import { createStore } from 'zustand/vanilla';
import { createApiClient } from '@/lib/api/client';
import type { Device } from '@/lib/device/Device';
import { unsubscribeAll, type Unsubscribe } from '@/lib/Signal';
import { Account } from './account/Account';
import { tieAlertsToSignIn } from './deviceAlerts';
import { openWorkspace, type Foundation, type Workspace } from './workspace';

/** The app without its screens. */
export function createServices(device: Device) {
  const account = new Account(device);
  const foundation: Foundation = { device, account, ...createApiClient(account.transport) };
  const current = createStore<{ workspace: Workspace | null }>(() => ({ workspace: null }));

  function enterWorkspace(userId: string | undefined): Unsubscribe {
    let hasLeft = false;
    let stop: Unsubscribe | undefined;
    if (userId) {
      // A reply that came after the last sign-out may have left something of that user's.
      foundation.queryClient.clear();
      openWorkspace(foundation, userId).then((workspace) => {
        if (hasLeft) return;
        stop = workspace.start();
        current.setState({ workspace });
      }, account.reportStorageFailure);
    }
    return () => {
      hasLeft = true;
      current.setState({ workspace: null });
      stop?.();
    };
  }

  function start() {
    let leave = enterWorkspace(account.store.getState().user?.id);
    return unsubscribeAll(
      account.store.subscribe(({ user }, previous) => {
        if (user?.id === previous.user?.id) return;
        leave();
        leave = enterWorkspace(user?.id);
      }),
      tieAlertsToSignIn(device, account),
      account.start(),
      () => leave(),
    );
  }

  return { ...foundation, current, start };
}

export type Services = ReturnType<typeof createServices>;
