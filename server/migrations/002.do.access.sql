-- Roles belong to the whole cluster, so another database may have made this one already.
do $$
begin
  if not exists (select from pg_roles where rolname = 'city_events_request') then
    create role city_events_request nologin;
  end if;
  grant city_events_request to current_user;
exception
  when duplicate_object or unique_violation or insufficient_privilege then
    if not pg_has_role('city_events_request', 'member') then raise; end if;
end
$$;

-- Raises one of the API's error codes, or a field error when a field is named.
create function refuse(code text, field text default '') returns void language plpgsql as $$
begin
  raise exception using errcode = 'CE001', message = code, column = field;
end
$$;

create function request_time() returns timestamptz language sql stable
return coalesce(nullif(current_setting('request.time', true), '')::timestamptz, now());

create function current_profile_id() returns uuid language sql stable
return nullif(current_setting('request.profile_id', true), '')::uuid;

create function current_organizer_id() returns uuid
language sql stable security definer set search_path = public, pg_temp
return (select id from organizers where profile_id = current_profile_id());

create function private.profile_lock(profile_id uuid) returns bigint language sql immutable
return uuid_hash_extended(profile_id, 0);

-- Account deletion takes the member's lock alone, so it waits for their requests under way.
create function private.authenticate(token_hash bytea, at timestamptz) returns uuid
language plpgsql as $$
declare
  caller uuid;
begin
  select profile_id into caller from private.tokens
  where access_hash = token_hash and access_expires_at > at;

  if not found or not pg_try_advisory_xact_lock_shared(private.profile_lock(caller)) then
    perform public.refuse('unauthorized');
  end if;
  return caller;
end
$$;

alter table profiles alter created_at set default request_time();
alter table uploads
  alter profile_id set default current_profile_id(),
  alter created_at set default request_time();
alter table organizers
  alter profile_id set default current_profile_id(),
  alter created_at set default request_time();
alter table events
  alter organizer_id set default current_organizer_id(),
  alter created_at set default request_time(),
  alter updated_at set default request_time();
alter table favorites
  alter profile_id set default current_profile_id(),
  alter created_at set default request_time();

-- Owners, states and counters are in no insert or update grant.
grant usage on schema public to city_events_request;
grant select on cities, profiles, uploads, events, favorites to city_events_request;
grant update (home_city_id) on profiles to city_events_request;
grant insert (id) on uploads to city_events_request;
grant
  select (id, display_name, bio, city_id, logo_id, contact_url, created_at),
  insert (display_name, bio, city_id, logo_id, contact_url),
  update (display_name, bio, city_id, logo_id, contact_url)
  on organizers to city_events_request;
grant
  insert (id, title, description, category, poster_id, ticket_url, starts_at, ends_at,
    venue_name, address, lat, lng, precision, city_id, timezone),
  update (title, description, category, poster_id, ticket_url, starts_at, ends_at,
    venue_name, address, lat, lng, precision, city_id, timezone, updated_at),
  delete
  on events to city_events_request;
grant insert (event_id), delete on favorites to city_events_request;

alter table profiles enable row level security;
alter table uploads enable row level security;
alter table organizers enable row level security;
alter table events enable row level security;
alter table favorites enable row level security;

create policy own on profiles using (id = (select current_profile_id()));
create policy own on uploads using (profile_id = (select current_profile_id()));
create policy own on favorites using (profile_id = (select current_profile_id()));
create policy own on organizers using (profile_id = (select current_profile_id()));
create policy public on organizers for select using (true);
create policy visible on events for select
  using (status <> 'draft' or organizer_id = (select current_organizer_id()));
create policy create_own on events for insert
  with check (organizer_id = (select current_organizer_id()));
create policy update_own on events for update
  using (organizer_id = (select current_organizer_id()));
create policy delete_own on events for delete
  using (organizer_id = (select current_organizer_id()));

-- Runs as the caller, who sees only their own uploads. Arguments: the column, the API's field.
create function private.require_own_upload() returns trigger language plpgsql as $$
declare
  upload_id uuid := to_jsonb(new) ->> tg_argv[0];
begin
  if upload_id is not null and not exists (select from public.uploads where id = upload_id) then
    perform public.refuse('not_your_upload', tg_argv[1]);
  end if;
  return null;
end
$$;

create trigger require_own_poster after insert or update of poster_id on events
  for each row execute function private.require_own_upload('poster_id', 'poster_url');
create trigger require_own_logo after insert or update of logo_id on organizers
  for each row execute function private.require_own_upload('logo_id', 'logo_url');
