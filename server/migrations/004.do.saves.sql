-- The update locks the event, so a save and a cancel or delete happen in one order or the other.
create function private.count_save() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  step integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  with counted as (
    update events set save_count = save_count + step
    where id = coalesce(new.event_id, old.event_id) and (step < 0 or status = 'published')
    returning id
  )
  insert into private.save_changes (changed_at, event_id, change)
  select request_time(), id, step from counted;

  if not found then
    perform refuse_save((select status from events where id = new.event_id));
  end if;
  return null;
end
$$;

create trigger count_save after insert or delete on favorites
  for each row execute function private.count_save();

create function refuse_save(status text) returns void language plpgsql as $$
begin
  perform public.refuse(case status when 'cancelled' then 'event_cancelled' else 'not_found' end);
end
$$;

-- A function, because a single statement cannot see what its own trigger wrote.
create function set_saved(saved_id uuid, saved boolean) returns integer language plpgsql as $$
declare
  state text;
  saves integer;
begin
  if saved then
    insert into public.favorites (event_id) values (saved_id) on conflict do nothing;
  else
    delete from public.favorites where event_id = saved_id;
  end if;

  select status, save_count into state, saves from public.events where id = saved_id;
  if saved and state <> 'published' then perform public.refuse_save(state); end if;
  return coalesce(saves, 0);
end
$$;

create function save_changes_since(snapshot pg_snapshot) returns table (event_id uuid, change bigint)
language sql stable security definer set search_path = public, pg_temp as $$
  select event_id, sum(change) from private.save_changes
  where transaction_id between pg_snapshot_xmin(snapshot) and pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(transaction_id, snapshot)
  group by event_id
$$;

-- Floats throughout: numeric arithmetic is ten times slower here.
create function hot_score(saves bigint, published_at timestamptz, starts_at timestamptz, at timestamptz)
returns double precision language sql immutable
return case when saves = 0 then 0 else
  saves
  / power(greatest(date_part('epoch', at - published_at), 0) / 3600 + 2, 1.5::double precision)
  * case when starts_at >= at and starts_at - at <= interval '24 hours'
      then 1.5::double precision else 1 end
end;
