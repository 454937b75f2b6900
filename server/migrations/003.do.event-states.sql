-- Lists rely on the 14-day limit for a lower bound on starts_at.
alter table events add constraint public_events_are_complete check (
  status = 'draft' or (
    num_nulls(title, description, category, poster_id, starts_at, ends_at, venue_name, address,
      lat, lng, precision, city_id, timezone, published_at) = 0
    and ends_at > starts_at
    and ends_at - starts_at <= interval '14 days'
  )
);

create function require_open(event events) returns void language plpgsql as $$
begin
  if event.status = 'cancelled' then
    perform public.refuse('event_cancelled');
  elsif event.status = 'published' and event.ends_at < public.request_time() then
    perform public.refuse('event_ended');
  end if;
end
$$;

create function private.guard_event_edit() returns trigger language plpgsql as $$
begin
  perform public.require_open(old);
  new.updated_at := public.request_time();
  return new;
end
$$;

create trigger guard_edit
  before update of title, description, category, poster_id, ticket_url, starts_at, ends_at,
    venue_name, address, lat, lng, precision, city_id, timezone
  on events for each row execute function private.guard_event_edit();

create function private.guard_event_delete() returns trigger language plpgsql as $$
begin
  perform public.refuse('event_has_saves');
  return null;
end
$$;

create trigger guard_delete before delete on events
  for each row when (old.save_count > 0) execute function private.guard_event_delete();

-- Someone else's draft is not found; their public event is forbidden.
create function lock_own_event(event_id uuid) returns events
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  event events;
begin
  select * into event from events
  where id = event_id and organizer_id = current_organizer_id()
  for no key update;
  if found then return event; end if;

  if exists (select from events where id = event_id and status <> 'draft') then
    perform refuse('forbidden');
  end if;
  perform refuse('not_found');
end
$$;

create function publish_event(event_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  event events := lock_own_event(event_id);
begin
  if event.status = 'published' then return; end if;
  perform require_open(event);
  if event.starts_at <= request_time() then perform refuse('in_past', 'starts_at'); end if;

  update events set status = 'published', published_at = request_time(), updated_at = request_time()
  where id = event_id;
end
$$;

create function cancel_event(event_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  event events := lock_own_event(event_id);
begin
  if event.status = 'cancelled' then return; end if;
  if event.status = 'draft' then perform refuse('event_not_published'); end if;
  perform require_open(event);

  update events set status = 'cancelled', updated_at = request_time() where id = event_id;
end
$$;
