import { useServices } from '@/contexts/ServicesContext';
import { useHeldList, type HeldListOptions } from '../useHeldList';

export function useColleagues(options?: HeldListOptions) {
  const { api, trpc } = useServices();
  return useHeldList(trpc.people.colleagues.queryKey(), api.people.colleagues.query, options);
}
