import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { City, EventCard } from '../../../contract/types';
import { toFailure } from '../../utils/http/failure';
import { eventsApi, type KnownEvent, type ListArgs } from '../events/endpoints';
import { signedOut } from '../session/actions';

/** What stays readable offline, most recent first. It holds only public data. */
export type CacheState = {
  lists: { key: string; items: EventCard[] }[];
  events: KnownEvent[];
  cities: City[] | null;
};

export const cacheLimits = { lists: 8, cardsInList: 100, events: 50 };

const initialState: CacheState = { lists: [], events: [], cities: null };
const { listEvents, getEvent, citiesWithEvents } = eventsApi.endpoints;

const listKey = ({ city, sort, range, categories }: ListArgs): string =>
  [city, sort, range, ...categories].join(' ');

function remember(state: CacheState, event: KnownEvent): void {
  const others = state.events.filter(({ id }) => id !== event.id);
  state.events = [event, ...others].slice(0, cacheLimits.events);
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    /** Lets Event Detail paint from the card that was tapped, before its own reply. */
    eventOpened(state, { payload: card }: PayloadAction<KnownEvent>) {
      const known = state.events.find(({ id }) => id === card.id);
      remember(state, known?.status === 'cancelled' ? known : { ...known, ...card });
    },
  },
  extraReducers: (builder) =>
    builder
      // Which events someone opened or saved is theirs, even though the events are public.
      .addCase(signedOut, (state) => ({ ...state, events: [] }))
      .addMatcher(listEvents.matchFulfilled, (state, { payload, meta }) => {
        const args = meta.arg.originalArgs as ListArgs;
        if (args.sort !== 'date') return;
        const key = listKey(args);
        const items = payload.pages.flatMap((page) => page.items).slice(0, cacheLimits.cardsInList);
        const others = state.lists.filter((list) => list.key !== key);
        state.lists = [{ key, items }, ...others].slice(0, cacheLimits.lists);
      })
      .addMatcher(getEvent.matchFulfilled, (state, { payload }) => {
        if (payload.status !== 'draft') remember(state, payload);
      })
      .addMatcher(getEvent.matchRejected, (state, { payload, meta }) => {
        if (toFailure(payload).code !== 'not_found') return;
        state.events = state.events.filter(({ id }) => id !== meta.arg.originalArgs);
      })
      .addMatcher(citiesWithEvents.matchFulfilled, (state, { payload }) => {
        state.cities = payload;
      }),
  selectors: {
    selectCachedList: (state, args: ListArgs) =>
      state.lists.find(({ key }) => key === listKey(args))?.items,
    selectCachedEvent: (state, id: string) => state.events.find((event) => event.id === id),
    selectCachedCities: (state) => state.cities,
  },
});

export const { eventOpened } = cacheSlice.actions;
export const { selectCachedList, selectCachedEvent, selectCachedCities } = cacheSlice.selectors;
