import { useEffect, useEffectEvent } from 'react';
import { takeOverLinks } from '@/lib/incomingLinks';
import { useOpenInTab } from './useOpenInTab';

export function useIncomingLinks() {
  const open = useEffectEvent(useOpenInTab());
  useEffect(() => takeOverLinks((path) => open(path)), []);
}
