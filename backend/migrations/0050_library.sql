-- A resource shares its file's id and goes with it. It repeats the file's facts, so lists need no join.
create table resources (
  id bigint primary key references files on delete cascade,
  owner_id bigint not null references users,
  title text not null,
  type text not null,
  language text not null,
  levels text[] not null,
  tags text[] not null,
  proficiency text,
  skills text[] not null default '{}',
  textbook text,
  textbook_key text,
  unit text,
  unit_key text,
  licence text not null default 'classroom',
  file_name text not null,
  mime_type text not null,
  size_bytes integer not null,
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  rating_avg float8 not null
    generated always as (round(rating_sum::numeric / greatest(rating_count, 1), 1)) stored,
  download_count integer not null default 0,
  ready boolean not null default false,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  edited_at timestamptz(3),
  description text not null
);
create index on resources (owner_id, id);
create index on resources (language, id);
create index on resources (type, id);
create index on resources (language, type, id);
create index on resources (proficiency, id) where proficiency is not null;
create index on resources (textbook_key, id) where textbook_key is not null;
create index on resources (unit_key, id) where unit_key is not null;
create index on resources (unit_key, textbook_key, id) where unit_key is not null;
create index on resources using gin (levels);
create index on resources using gin (skills);
create index on resources (rating_avg, rating_count, id);
create index on resources (language, rating_avg, rating_count, id);
create index on resources (proficiency, rating_avg, rating_count, id) where proficiency is not null;
create index on resources (unit_key, rating_avg, rating_count, id) where unit_key is not null;
create index on resources (download_count, id);
create index on resources (language, download_count, id);
create index on resources (proficiency, download_count, id) where proficiency is not null;
create index on resources (unit_key, download_count, id) where unit_key is not null;

create trigger forget_search after delete on resources
  for each row execute function forget_search_document('resource', 'id');

-- Each spelling in use, tallied over the resources that every member can see.
create table textbooks (
  language text not null,
  key text not null,
  name text not null,
  resource_count integer not null,
  primary key (language, key, name)
);

create function tally_textbook() returns trigger language plpgsql as $$
begin
  insert into textbooks as t
  select language, key, name, sum(change) from (values
    (old.language, old.textbook_key, old.textbook, -1, old.ready and not old.hidden),
    (new.language, new.textbook_key, new.textbook, 1, new.ready and not new.hidden)
  ) changes (language, key, name, change, counts)
  where counts and key is not null
  group by 1, 2, 3 order by 1, 2, 3
  on conflict (language, key, name)
    do update set resource_count = t.resource_count + excluded.resource_count;
  delete from textbooks
  where language = old.language and key = old.textbook_key and resource_count = 0;
  return null;
end $$;

create trigger tally_textbook after delete or update of language, textbook, ready, hidden on resources
  for each row execute function tally_textbook();

create table ratings (
  resource_id bigint not null references resources on delete cascade,
  user_id bigint not null references users,
  stars smallint not null check (stars between 1 and 5),
  created_at timestamptz(3) not null default now(),
  primary key (resource_id, user_id) include (created_at)
);
create index on ratings (user_id);

-- One row for each member, however often they fetch the file.
create table downloads (
  resource_id bigint not null references resources on delete cascade,
  user_id bigint not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (resource_id, user_id) include (created_at)
);
create index on downloads (user_id);

-- The ratings and downloads of each owner's unhidden resources, so that a popular member's impact
-- is read from few rows.
create table reaction_tallies (
  owner_id bigint not null,
  reaction text not null,
  slot timestamptz not null,
  count integer not null,
  primary key (owner_id, reaction, slot)
);

-- A time that is in the same month as `at` in every zone. Only the hours round the turn of a month
-- need telling apart, and there months end on a quarter hour.
create function month_slot(at timestamptz) returns timestamptz stable
return case
  when date_trunc('month', at - interval '12 hours', 'UTC') < date_trunc('month', at + interval '14 hours', 'UTC')
  then date_bin('15 minutes', at, 'epoch')
  else date_trunc('month', at, 'UTC') + interval '24 hours' end;

-- The argument is 1 for added rows, and -1 for removed ones.
create function tally_reactions() returns trigger language plpgsql as $$
begin
  insert into reaction_tallies as t
  select r.owner_id, tg_table_name, month_slot(changed.created_at), count(*) * tg_argv[0]::integer
  from changed join resources r on r.id = changed.resource_id and not r.hidden
  group by 1, 3 order by 1, 3
  on conflict (owner_id, reaction, slot) do update set count = t.count + excluded.count;
  return null;
end $$;

do $$
declare
  definition text;
begin
  for definition in
    select format('create trigger %I after %s on %I referencing %s table as changed
      execute function tally_reactions(%L)', concat_ws('_', 'tally', side, event), event, name, side, change)
    from unnest('{ratings, downloads}'::text[]) name, (values
      ('insert', 'new', 1), ('update', 'new', 1), ('update', 'old', -1), ('delete', 'old', -1)
    ) moments (event, side, change)
  loop
    execute definition;
  end loop;
end $$;

create function tally_resource() returns trigger language plpgsql as $$
declare
  change integer := (new.hidden is false)::integer - (not old.hidden)::integer;
begin
  insert into reaction_tallies as t
  select old.owner_id, reaction, month_slot(created_at), count(*) * change from (
    select 'downloads' as reaction, created_at from downloads where resource_id = old.id
    union all select 'ratings', created_at from ratings where resource_id = old.id) given
  group by 2, 3 order by 2, 3
  on conflict (owner_id, reaction, slot) do update set count = t.count + excluded.count;
  delete from reaction_tallies where owner_id = old.owner_id and count = 0;
  return old;
end $$;

create trigger tally_hiding after update of hidden on resources
  for each row execute function tally_resource();
create trigger tally_deletion before delete on resources
  for each row execute function tally_resource();

create table saves (
  resource_id bigint not null references resources on delete cascade,
  user_id bigint not null references users,
  seq bigint generated always as identity,
  created_at timestamptz(3) not null default now(),
  primary key (resource_id, user_id)
);
create index on saves (user_id, seq);

create table comments (
  id bigint generated by default as identity primary key,
  resource_id bigint not null references resources on delete cascade,
  author_id bigint not null references users,
  taught boolean not null,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  edited_at timestamptz(3),
  text text not null
);
create index on comments (resource_id, id) include (hidden);
create index on comments (author_id);

create table collections (
  id bigint generated by default as identity primary key,
  owner_id bigint not null references users,
  title text not null,
  shared boolean not null,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  edited_at timestamptz(3),
  description text not null
);
create index on collections (owner_id, id);
create index on collections (id) where shared;

create table collection_items (
  collection_id bigint not null references collections on delete cascade,
  resource_id bigint not null references resources on delete cascade,
  position integer not null,
  primary key (collection_id, resource_id)
);
create index on collection_items (resource_id);
