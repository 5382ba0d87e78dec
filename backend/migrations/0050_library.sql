-- A resource shares its file's id and goes with it. It repeats the file's facts, so lists need no join.
create table resources (
  id bigint primary key references files on delete cascade,
  owner_id bigint not null references users,
  title text not null,
  type text not null,
  language text not null,
  levels text[] not null,
  tags text[] not null,
  file_name text not null,
  mime_type text not null,
  size_bytes integer not null,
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
create index on resources using gin (levels);

create trigger forget_search after delete on resources
  for each row execute function forget_search_document('resource', 'id');
