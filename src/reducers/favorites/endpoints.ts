import { limits } from '../../../contract/limits';
import type { Page, PublicEvent } from '../../../contract/types';
import { api } from '../api';

export const favoritesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** All of them, since every screen needs to know what is saved. */
    getFavorites: build.query<PublicEvent[], void>({
      async queryFn(_args, _api, _options, baseQuery) {
        const events: PublicEvent[] = [];
        let cursor: string | null = null;
        do {
          const reply = await baseQuery({
            url: '/me/favorites',
            params: { limit: limits.pageItems, cursor },
          });
          if (reply.error) return { error: reply.error };
          const page = reply.data as Page<PublicEvent>;
          events.push(...page.items);
          cursor = page.next_cursor;
        } while (cursor);
        return { data: events };
      },
    }),
  }),
});
