-- A request may pass the sign-in check just before an account is deleted, and write just after.
-- This lock orders the two: either the row commits first and is erased, or it is refused.
create function has_left(member_id bigint) returns boolean language plpgsql strict as $$
begin
  return (select status = 'deleted' from users where id = member_id for key share);
end $$;

create function refuse_deleted_member() returns trigger language plpgsql as $$
begin
  raise no_data_found using message = 'The member has deleted their account.';
end $$;

-- A later migration that adds a reference to `users` calls this again.
create procedure guard_references_to_members() language plpgsql as $$
declare
  reference record;
begin
  for reference in
    select conrelid::regclass::text as table_name, attname::text as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'users'::regclass
    -- These only mention a member, in the course of a write that is somebody else's.
    except values ('notifications', 'user_id'), ('notifications', 'actor_id'),
      ('reports', 'author_id'), ('moderation_log', 'member_id')
  loop
    execute format(
      'create or replace trigger %I before insert on %s for each row
        when (has_left(new.%I)) execute function refuse_deleted_member()',
      'guard_' || reference.column_name, reference.table_name, reference.column_name);
  end loop;
end $$;

call guard_references_to_members();
