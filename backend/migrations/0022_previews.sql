-- What was read from a document. It keeps the search fields, so that the index can be rebuilt apart.
create table previews (
  file_id bigint primary key references files on delete cascade,
  format text not null,
  status text not null default 'waiting' check (status in ('waiting', 'ready', 'unavailable')),
  problem text,
  page_count integer not null default 0,
  total_pages integer not null default 0,
  has_thumbnail boolean not null default false,
  search_kind text not null,
  search_fields jsonb not null,
  contents text not null default ''
);
create index on previews (file_id) where has_thumbnail;

create table preview_pages (
  file_id bigint not null references previews on delete cascade,
  number integer not null,
  drawing jsonb,
  html text,
  primary key (file_id, number)
);
