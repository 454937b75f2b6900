create schema private;

create table cities (
  id text primary key,
  name text not null,
  label text not null,
  country_code char(2) not null,
  lat double precision not null,
  lng double precision not null,
  timezone text not null
);

create table profiles (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  home_city_id text references cities,
  created_at timestamptz not null
);

create table private.deletion_requests (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null,
  requested_at timestamptz not null,
  completed_at timestamptz
);
create index on private.deletion_requests (requested_at) where completed_at is null;

create table uploads (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid references profiles on delete set null,
  created_at timestamptz not null
);
create index on uploads (profile_id);

-- After an account is deleted, its organizer is a nameless holder of cancelled events.
create table organizers (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid unique references profiles,
  deletion_request_id uuid unique references private.deletion_requests,
  display_name text,
  bio text,
  city_id text references cities,
  logo_id uuid references uploads,
  contact_url text,
  created_at timestamptz not null,
  check (deletion_request_id is not null or num_nulls(profile_id, display_name, city_id) = 0)
);
create index on organizers (logo_id);

-- Category and status are text, since an enum filter loses its index under row-level security.
create domain category as text check (
  value in ('party', 'concert', 'culture', 'food', 'festival', 'lifestyle', 'sport', 'other')
);
create domain event_status as text check (value in ('draft', 'published', 'cancelled'));
create domain place_precision as text check (value in ('address', 'town'));

create table events (
  id uuid primary key,
  organizer_id uuid not null references organizers,
  starts_at timestamptz(3),
  ends_at timestamptz(3),
  published_at timestamptz,
  save_count integer not null default 0,
  is_long boolean generated always as (ends_at - starts_at > interval '24 hours') stored,
  status event_status not null default 'draft',
  category category,
  city_id text references cities,
  timezone text,
  title text,
  venue_name text,
  poster_id uuid references uploads,
  address text,
  lat double precision,
  lng double precision,
  precision place_precision,
  ticket_url text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  description text
) with (fillfactor = 85); -- Room on each page lets a save update its event without touching an index.
create index on events (organizer_id);
create index on events (poster_id);
-- Lists skip ended events by how long ago a running one can have started. Nearly all events are
-- short, so keeping the long ones apart makes that one day instead of fourteen.
create index events_listed on events (city_id, is_long, starts_at, id, ends_at, category)
  where status = 'published';

create table favorites (
  profile_id uuid not null references profiles on delete cascade,
  event_id uuid not null references events,
  created_at timestamptz not null,
  primary key (profile_id, event_id)
);
create index on favorites (event_id);

-- A day's changes to save counts, so that later pages of the hot order can rank as the first did.
create table private.save_changes (
  transaction_id xid8 not null default pg_current_xact_id(),
  changed_at timestamptz not null,
  event_id uuid not null,
  change integer not null
);
create index on private.save_changes (transaction_id);

create table private.sign_in_codes (
  email_hash bytea not null,
  code_hash bytea not null,
  expires_at timestamptz not null
);
create index on private.sign_in_codes (email_hash);

create table private.sessions (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  -- The newest generation of refresh token that has been used.
  used_generation integer not null default 0
);
create index on private.sessions (profile_id);

create table private.tokens (
  access_hash bytea primary key,
  refresh_hash bytea not null unique,
  session_id uuid not null references private.sessions on delete cascade,
  profile_id uuid not null,
  generation integer not null,
  access_expires_at timestamptz not null,
  refresh_expires_at timestamptz not null
);
create index on private.tokens (session_id);

create table private.quotas (
  name text not null,
  subject_hash bytea not null,
  used integer not null,
  resets_at timestamptz not null,
  primary key (name, subject_hash)
);
