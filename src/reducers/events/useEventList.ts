import { useMemo } from 'react';
import { hasEnded } from '../../../contract/days';
import type { EventCard, EventSort } from '../../../contract/types';
import { selectCity, selectFilters } from '../browse/slice';
import { selectCachedList } from '../cache/slice';
import { useAppSelector } from '../hooks';
import { usePagedList, type PagedList } from '../pagedList';
import { eventsApi } from './endpoints';

/** The chosen city's events under the chosen filters: the stored ones first, then the server's. */
export function useEventList(sort: EventSort, now: number): PagedList<EventCard> {
  const args = { city: useAppSelector(selectCity).id, ...useAppSelector(selectFilters), sort };
  const list = usePagedList(eventsApi.useListEventsInfiniteQuery(args));
  const cached = useAppSelector((state) =>
    list.items ? undefined : selectCachedList(state, args),
  );

  const items = useMemo(() => {
    const current = (list.items ?? cached)?.filter((event) => !hasEnded(event, now));
    // An empty stored list is no reason to say that nothing is on.
    return list.items || current?.length ? current : undefined;
  }, [list.items, cached, now]);
  return { ...list, items };
}
