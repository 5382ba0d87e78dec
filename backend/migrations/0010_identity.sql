-- A code is made when its mail is sent. Until then it has no hash and cannot be tried.
create table account_codes (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  purpose text not null check (purpose in ('confirmAddress', 'changeAddress', 'resetPassword')),
  sent_to text not null,
  hash text,
  tries integer not null default 0,
  expires_at timestamptz(3) not null
);
create index on account_codes (user_id);
