import { sql, type Kysely } from "kysely";

/**
 * One tag that changes whenever public data does, whoever wrote it. The triggers are deferred so
 * that the tag's row is the last lock that a transaction takes, and it can cause no deadlock.
 */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalogue_revision (tag uuid not null);
    insert into catalogue_revision values (gen_random_uuid());

    create function revise_catalogue() returns trigger language plpgsql as $$
    begin
      if current_setting('ondeixo.revised', true) is distinct from 'yes' then
        perform set_config('ondeixo.revised', 'yes', true);
        update catalogue_revision set tag = gen_random_uuid();
      end if;
      return null;
    end $$;

    create constraint trigger category_written after insert or update or delete on categories
      initially deferred for each row execute function revise_catalogue();

    create constraint trigger public_point_added after insert on points
      initially deferred for each row when (new.status = 'approved')
      execute function revise_catalogue();

    create constraint trigger public_point_changed after update on points
      initially deferred for each row when ('approved' in (old.status, new.status))
      execute function revise_catalogue();

    create constraint trigger public_point_removed after delete on points
      initially deferred for each row when (old.status = 'approved')
      execute function revise_catalogue();
  `.execute(db);
}
