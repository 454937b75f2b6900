import type {
  City,
  CityEvent,
  EventCard,
  EventSort,
  Filters,
  Page,
  PublicEvent,
} from '../../../contract/types';
import { toFailure } from '../../utils/http/failure';
import { api, followCursors } from '../api';

export type ListArgs = Filters & { city: string; sort: EventSort };

/** An event as far as the app knows it: a card at least. */
export type KnownEvent = EventCard | PublicEvent;

export const isWhole = (event: KnownEvent): event is PublicEvent => 'organizer' in event;

const cityItems = (page: Page<City>): City[] => page.items;

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEvents: build.infiniteQuery<Page<EventCard>, ListArgs, string | null>({
      infiniteQueryOptions: followCursors,
      query: ({ queryArg, pageParam }) => ({
        url: '/events',
        params: {
          ...queryArg,
          categories: queryArg.categories.join(',') || null,
          cursor: pageParam,
        },
      }),
      providesTags: ['Lists'],
    }),
    getEvent: build.query<CityEvent, string>({
      query: (id) => ({ url: `/events/${encodeURIComponent(id)}` }),
      providesTags: (_event, _error, id) => [{ type: 'Event', id }],
      async onQueryStarted(_id, { dispatch, queryFulfilled }) {
        const isOff = await queryFulfilled.then(
          ({ data }) => data.status === 'cancelled',
          ({ error }) => toFailure(error).code === 'not_found',
        );
        if (isOff) dispatch(api.util.invalidateTags(['Lists']));
      },
    }),
    citiesWithEvents: build.query<City[], void>({
      query: () => ({ url: '/cities' }),
      transformResponse: cityItems,
      providesTags: ['Lists'],
    }),
    searchCities: build.query<City[], string>({
      query: (q) => ({ url: '/cities', params: { q } }),
      transformResponse: cityItems,
    }),
  }),
});
