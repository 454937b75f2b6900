import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { EventCard } from '../../../contract/types';
import { useAppSelector } from '../hooks';
import type { RootState } from '../store';
import { applyChange } from './slice';

export type Saves = { isSaved: boolean; count: number };

export function selectSaves({ favorites }: RootState, { id, save_count }: EventCard): Saves {
  const pending = favorites.pending[id];
  if (pending) return { isSaved: pending.saved, count: pending.event.save_count };
  const isSaved = id in favorites.events;
  // A cached card can be older than the member's own save.
  return { isSaved, count: Math.max(favorites.counts[id] ?? save_count, Number(isSaved)) };
}

/** Re-renders its caller only when this one event's state changes. */
export const useSaves = (event: EventCard): Saves =>
  useAppSelector((state) => selectSaves(state, event), shallowEqual);

export const selectFavoritesById = createSelector(
  [(state: RootState) => state.favorites.events, (state: RootState) => state.favorites.pending],
  (confirmed, pending) => {
    const events = { ...confirmed };
    for (const change of Object.values(pending)) applyChange(events, change);
    return events;
  },
);

export const selectAreFavoritesLoaded = (state: RootState): boolean => state.favorites.isLoaded;
