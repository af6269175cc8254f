import { QueryClient } from '@tanstack/react-query';
import { createTRPCClient, httpLink } from '@trpc/client';
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query';
import superjson from 'superjson';
import type { ApiRouter } from '@/backend/trpc/router';
import { DAY, MINUTE } from '@/constants/time';
import type { HttpRequest, Transport } from './http';

export function createApiClient(transport: Transport) {
  const link = httpLink({
    url: '/api/trpc',
    transformer: superjson,
    methodOverride: 'POST',
    async fetch(path, request) {
      const { status, text } = await transport(String(path), request as HttpRequest);
      return { ok: status < 300, json: async (): Promise<unknown> => JSON.parse(text) };
    },
  });
  const api = createTRPCClient<ApiRouter>({ links: [link] });

  // A device can say "offline" while the server answers, so every call is tried. Reconnecting refetches.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE, gcTime: DAY, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  return { api, queryClient, trpc: createTRPCOptionsProxy<ApiRouter>({ client: api, queryClient }) };
}

export type ApiClient = ReturnType<typeof createApiClient>;
