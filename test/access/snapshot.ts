import type { Db } from '@tam/server/platform/database/connect';
import { sql } from 'kysely';

// Only the tables that were written to are compared. Putting a row back can fire the product's own triggers
// and cascades, so it goes on until no table is left touched.
const SNAPSHOT = `
  create schema snapshot;
  create unlogged table snapshot.touched (name text);

  create function snapshot.touch() returns trigger language plpgsql as $$ begin
    insert into snapshot.touched values (tg_table_name);
    return null;
  end $$;

  create function snapshot.restore() returns setof text language plpgsql as $$ declare next text; begin
    set constraints all deferred;
    loop
      select name into next from snapshot.touched limit 1;
      exit when next is null;
      return query execute format('delete from %1$I t where t::text not in (select s::text from snapshot.%1$I s)
        returning %1$L || t::text', next);
      return query execute format('insert into %1$I as t overriding system value select * from snapshot.%1$I s
        where s::text not in (select k::text from %1$I k) returning %1$L || t::text', next);
      delete from snapshot.touched where name = next;
    end loop;
  end $$;

  do $$ declare it record; begin
    for it in select conrelid::regclass as name, conname from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace and not condeferrable
    loop
      execute format('alter table %s alter constraint %I deferrable', it.name, it.conname);
    end loop;
    for it in select tablename as name from pg_tables where schemaname = 'public' loop
      execute format('create table snapshot.%1$I as table %1$I', it.name);
      execute format('create trigger touch after insert or update or delete on %I
        for each row execute function snapshot.touch()', it.name);
    end loop;
  end $$;
`;

/** Copies every table. What it gives back restores them, and lists the rows that differed. */
export async function takeSnapshot(db: Db) {
  await sql.raw(SNAPSHOT).execute(db);
  return async () => {
    const { rows } = await sql<{ row: string }>`select snapshot.restore() as row`.execute(db);
    return rows.map(({ row }) => row);
  };
}
