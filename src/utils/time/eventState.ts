import { hasEnded } from '../../../contract/days';
import type { DraftEvent, EventCard, EventStatus } from '../../../contract/types';

export type EventState = EventStatus | 'onNow' | 'past';

export function stateOf(event: EventCard | DraftEvent, now: number): EventState {
  if (event.status !== 'published') return event.status;
  if (hasEnded(event, now)) return 'past';
  return Date.parse(event.starts_at) <= now ? 'onNow' : 'published';
}
