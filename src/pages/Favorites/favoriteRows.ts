import { hasEnded } from '../../../contract/days';
import type { KnownEvent } from '../../reducers/events/endpoints';

export type FavoritesRow = KnownEvent | { id: 'past'; pastCount: number };

/** Upcoming events soonest first, then the Past heading and, when open, the latest first. */
export function favoriteRows(
  events: KnownEvent[],
  now: number,
  showsPast: boolean,
): FavoritesRow[] {
  const byStart = [...events].sort((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at));
  const upcoming = byStart.filter((event) => !hasEnded(event, now));
  const past = byStart.filter((event) => hasEnded(event, now)).reverse();
  if (past.length === 0) return upcoming;
  return [...upcoming, { id: 'past', pastCount: past.length }, ...(showsPast ? past : [])];
}
