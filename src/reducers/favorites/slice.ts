import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EventCard } from '../../../contract/types';
import { eventsApi, type KnownEvent } from '../events/endpoints';
import { memberChanged } from '../session/actions';
import { favoritesApi } from './endpoints';

/** A save or unsave. Its event carries the count that results. */
export type Change = { changeId: string; event: KnownEvent; saved: boolean };

export type FavoritesState = {
  /** What the server has confirmed. */
  events: Record<string, KnownEvent>;
  isLoaded: boolean;
  /** Shown on top of `events` until the server answers. */
  pending: Record<string, Change>;
  /** Confirmed since the last fetch began, so that fetch may not include them. */
  recent: Record<string, Change>;
  /** Newer than the counts on cards that were fetched before the member's change. */
  counts: Record<string, number>;
};

const initialState: FavoritesState = {
  events: {},
  isLoaded: false,
  pending: {},
  recent: {},
  counts: {},
};
const { getFavorites } = favoritesApi.endpoints;
const { getEvent, listEvents } = eventsApi.endpoints;

export function applyChange(events: FavoritesState['events'], { event, saved }: Change): void {
  if (saved) events[event.id] = { ...events[event.id], ...event };
  else delete events[event.id];
}

function refreshCounts(
  { counts }: FavoritesState,
  fetched: Pick<EventCard, 'id' | 'save_count'>[],
): void {
  for (const { id, save_count } of fetched) if (id in counts) counts[id] = save_count;
}

function settle({ pending }: FavoritesState, { changeId, event }: Change): void {
  if (pending[event.id]?.changeId === changeId) delete pending[event.id];
}

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    changeShown(state, { payload }: PayloadAction<Change>) {
      state.pending[payload.event.id] = payload;
    },
    changeConfirmed(state, { payload }: PayloadAction<Change>) {
      settle(state, payload);
      applyChange(state.events, payload);
      state.recent[payload.event.id] = payload;
      state.counts[payload.event.id] = payload.event.save_count;
    },
    changeDropped: (state, { payload }: PayloadAction<Change>) => settle(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(memberChanged, () => initialState)
      .addMatcher(getFavorites.matchPending, (state) => {
        state.recent = {};
      })
      .addMatcher(getFavorites.matchFulfilled, (state, { payload }) => {
        state.events = Object.fromEntries(payload.map((event) => [event.id, event]));
        state.isLoaded = true;
        for (const change of Object.values(state.recent)) applyChange(state.events, change);
        refreshCounts(
          state,
          payload.filter(({ id }) => !state.recent[id]),
        );
      })
      .addMatcher(getEvent.matchFulfilled, (state, { payload }) => {
        if (payload.status !== 'draft' && state.events[payload.id])
          state.events[payload.id] = payload;
        refreshCounts(state, [payload]);
      })
      .addMatcher(listEvents.matchFulfilled, (state, { payload, meta }) => {
        const isNextPage = 'direction' in meta.arg && meta.arg.direction !== undefined;
        const fetched = isNextPage ? payload.pages.slice(-1) : payload.pages;
        refreshCounts(
          state,
          fetched.flatMap((page) => page.items),
        );
      }),
});

export const { changeShown, changeConfirmed, changeDropped } = favoritesSlice.actions;
