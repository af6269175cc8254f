import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { ListCheck } from '@/types/fields';

type HeldList<Item> = { digest: string; items: Item[] };
export type HeldListOptions = {
  enabled?: boolean | ((query: { state: { data: unknown } }) => boolean);
  staleTime?: number;
};

/** A list that is held whole, so that it is searched at each key. The server sends it again only when it has changed. */
export const useHeldList = <Item>(
  queryKey: QueryKey,
  check: (held: { digest?: string }) => Promise<ListCheck<Item>>,
  options?: HeldListOptions,
) =>
  useQuery({
    ...options,
    queryKey,
    async queryFn({ client }): Promise<HeldList<Item>> {
      const held = client.getQueryData<HeldList<Item>>(queryKey);
      const { digest, items } = await check({ digest: held?.digest });
      return held?.digest === digest ? held : { digest, items: items ?? [] };
    },
    select: ({ items }) => items,
  });
