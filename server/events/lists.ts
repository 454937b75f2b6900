import sql, { empty, type Sql } from 'sql-template-tag';
import { rangeSpan } from '../../contract/days';
import { DAY_MS, limits } from '../../contract/limits';
import type { Category, City, DateRange, OrganizerTab } from '../../contract/types';
import { readCursor, type PageRequest } from '../http/paging';
import { cardJson, eventJson } from './json';

export type EventFilter = { city: City; categories: Category[]; range: DateRange };

const iso = (time: number): string => new Date(time).toISOString();

/** Published and not ended. No event is longer than the limit, which bounds the index scan. */
export const isListedAt = (time: number): Sql => sql`
  status = 'published'
  and ends_at >= ${iso(time)}
  and starts_at >= ${iso(time - limits.eventDays * DAY_MS)}`;

function matches({ city, categories, range }: EventFilter, now: number): Sql {
  const { from, to } = rangeSpan(range, now, city.timezone);
  // An event that ends just as a later span begins is not in it.
  const earliestEnd = from > now ? from + 1 : now;
  return sql`
    city_id = ${city.id} and ${isListedAt(earliestEnd)}
    ${to === null ? empty : sql`and starts_at < ${iso(to)}`}
    ${categories.length === 0 ? empty : sql`and category = any(${categories}::text[])`}`;
}

export function listByDate(filter: EventFilter, page: PageRequest, now: number): Sql {
  const [start, id] = readCursor(page, ['time', 'id']);
  return sql`
    select ${cardJson}::text as item, json_build_array(starts_at, id)::text as position
    from events e
    where ${matches(filter, now)}
      ${id ? sql`and (starts_at, id) > (${start}::timestamptz, ${id}::uuid)` : empty}
    order by starts_at, id
    limit ${page.limit + 1}`;
}

/**
 * Later pages rank by the time and the save counts that the first page saw, so that no event
 * repeats or goes missing while people save. The cards still show the current counts.
 */
export function listByHotScore(filter: EventFilter, page: PageRequest, now: number): Sql {
  const [rankedAt = iso(now), seen = null, rank, start, id] = readCursor(page, [
    'time',
    'snapshot',
    'number',
    'time',
    'id',
  ]);
  const at = sql`${rankedAt}::timestamptz`;
  const snapshot = sql`coalesce(${seen}::pg_snapshot, pg_current_snapshot())`;
  const after = sql`(rank, starts_at, id) > (${rank}::float8, ${start}::timestamptz, ${id}::uuid)`;
  return sql`
    select ${cardJson}::text as item,
      json_build_array(${at}, ${snapshot}, top.rank, top.starts_at, top.id)::text as position
    from (
      select * from (
        select id, starts_at,
          -hot_score(save_count - coalesce(since.change, 0), published_at, starts_at, ${at}) as rank
        from events left join save_changes_since(${snapshot}) since on since.event_id = id
        where ${matches(filter, now)}
      ) ranked
      ${id ? sql`where ${after}` : empty}
      order by rank, starts_at, id
      limit ${page.limit + 1}
    ) top, lateral (select * from events where id = top.id offset 0) e
    order by top.rank, top.starts_at, top.id`;
}

/** Whole events: the coming ones soonest first, then the ended ones latest first. */
function listUpcomingFirst(source: Sql, page: PageRequest, now: number): Sql {
  const [rankedAt = iso(now), rank, id] = readCursor(page, ['time', 'number', 'id']);
  const at = sql`${rankedAt}::timestamptz`;
  return sql`
    select ${eventJson}::text as item, json_build_array(${at}, top.rank, top.id)::text as position
    from (
      select * from (
        select id,
          case when ends_at < ${at} then 1e12 - date_part('epoch', ends_at)
            else date_part('epoch', coalesce(starts_at, events.created_at)) end as rank
        from ${source}
      ) ranked
      ${id ? sql`where (rank, id) > (${rank}::float8, ${id}::uuid)` : empty}
      order by rank, id
      limit ${page.limit + 1}
    ) top, lateral (select * from events where id = top.id offset 0) e
    order by top.rank, top.id`;
}

export const listFavorites = (page: PageRequest, now: number): Sql =>
  listUpcomingFirst(sql`favorites join events on id = event_id`, page, now);

export function listOwnEvents(
  tab: OrganizerTab | null | undefined,
  page: PageRequest,
  now: number,
): Sql {
  const isOn = sql`status = 'published' and ends_at >= ${iso(now)}`;
  const tabs: Record<OrganizerTab, Sql> = {
    drafts: sql`status = 'draft'`,
    published: isOn,
    past: sql`status <> 'draft' and not (${isOn})`,
  };
  const own = sql`events where organizer_id = (select current_organizer_id())`;
  return listUpcomingFirst(tab ? sql`${own} and ${tabs[tab]}` : own, page, now);
}
