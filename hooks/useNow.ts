import { useEffect, useState } from 'react';
import { MINUTE } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { unsubscribeAll } from '@/lib/Signal';

/** The time, renewed at each minute, so that "Today" does not outlast midnight on a screen left open. */
export function useNow() {
  const { device } = useServices();
  const [now, setNow] = useState(device.clock.now);

  useEffect(() => {
    const renew = () => setNow(device.clock.now());
    // A phone's timers stand still while it sleeps.
    return unsubscribeAll(device.clock.after(MINUTE - (now % MINUTE), renew), device.onForeground(renew));
  }, [device, now]);
  return now;
}
