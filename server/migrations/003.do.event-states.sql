-- Every save updates its event. So these rules are AFTER triggers on the columns that they read:
-- a CHECK or a BEFORE UPDATE trigger would cost each save about a tenth of its time.

create function private.require_complete() returns trigger language plpgsql as $$
begin
  if num_nulls(new.title, new.description, new.category, new.poster_id, new.starts_at, new.ends_at,
      new.venue_name, new.address, new.lat, new.lng, new.precision, new.city_id, new.timezone) > 0
    or new.ends_at <= new.starts_at
    -- Lists rely on this limit for a lower bound on starts_at.
    or new.ends_at - new.starts_at > interval '14 days'
  then
    raise check_violation using constraint = 'public_events_are_complete';
  end if;
  return null;
end
$$;

create trigger require_complete
  after insert or update of status, title, description, category, poster_id, starts_at, ends_at,
    venue_name, address, lat, lng, precision, city_id, timezone
  on events for each row when (new.status <> 'draft') execute function private.require_complete();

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
  return null;
end
$$;

create trigger guard_edit
  after update of title, description, category, poster_id, ticket_url, starts_at, ends_at,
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

-- Someone else's draft is not found; their public event is forbidden. The lock is the strongest,
-- because a delete that raised a weaker one would deadlock with a save.
create function lock_own_event(event_id uuid) returns events
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  event events;
begin
  select * into event from events
  where id = event_id and organizer_id = current_organizer_id()
  for update;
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
