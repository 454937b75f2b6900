import { dayGrouper, type DayGroup } from '../../../contract/days';
import type { EventCard } from '../../../contract/types';

export type DiscoverRow = EventCard | { id: string; group: DayGroup };

/** Puts a heading before the first event of each group. The events are in start order. */
export function groupByDay(events: EventCard[], now: number, timezone: string): DiscoverRow[] {
  const groupOf = dayGrouper(now, timezone);
  const headed = new Set<DayGroup>();
  return events.flatMap((event): DiscoverRow[] => {
    const group = groupOf(Date.parse(event.starts_at));
    if (headed.has(group)) return [event];
    headed.add(group);
    return [{ id: group, group }, event];
  });
}
