import { QueryClient } from '@tanstack/react-query';

const sessions = new WeakMap<QueryClient, string | null>();

/** Each session has its own cache, so a late reply can never reach the next person's screens. */
export const createQueryClient = (token: string | null): QueryClient => {
  const client = new QueryClient({
    defaultOptions: {
      // A failure offers its own retry; waiting out a second time-out helps nobody.
      queries: { retry: false, gcTime: Infinity },
      // Never queue a payment or a share to be sent whenever the signal returns.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  sessions.set(client, token);
  return client;
};

/** The token of the session that a cache belongs to. */
export const sessionOf = (client: QueryClient): string | null =>
  sessions.get(client) ?? null;
