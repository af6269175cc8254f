import { useEffect, useState } from 'react';
import { MINUTE } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';

/** The time, renewed at each minute, so that "Today" does not outlast midnight on a screen left open. */
export function useNow() {
  const { clock } = useServices().device;
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.after(MINUTE - (now % MINUTE), () => setNow(clock.now())), [clock, now]);
  return now;
}
