import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { containing } from '@/domain/textMatch';
import { emailSchema } from '@/types/fields';
import { useSettled } from '../useSettled';
import { useColleagues } from './useColleagues';

/** Colleagues who match what was typed and, when that is a whole address, whoever has it at another company. */
export function usePeopleSearch(query: string, { withOutsiders }: { withOutsiders: boolean }) {
  const { trpc } = useServices();
  const colleagues = useColleagues({ staleTime: 0 });

  const typedEmail = withOutsiders ? emailSchema.safeParse(query).data : undefined;
  const wanted = colleagues.data?.some(({ email }) => email === typedEmail) ? undefined : typedEmail;
  const email = useSettled(wanted) === wanted ? wanted : undefined;
  const lookUp = useQuery(trpc.people.findByEmail.queryOptions(email ? { email } : skipToken, { staleTime: 0 }));

  const matches = containing(query);
  const found = (colleagues.data ?? []).filter((person) => matches(person.displayName, person.title, person.email));
  const awaited = wanted ? lookUp : colleagues;
  return {
    people: lookUp.data ? [lookUp.data, ...found] : found,
    isLoading: awaited.isPending,
    error: awaited.data === undefined ? awaited.error : null,
    retry: awaited.refetch,
  };
}
