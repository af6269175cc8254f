import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

export const useColleagues = () => useQuery(useServices().trpc.people.colleagues.queryOptions());
