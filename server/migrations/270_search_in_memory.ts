import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // Each server searches its own index in memory, and search_changes tells it which places to read again.
    await db.raw(`
        alter table search_rows
            drop lat, drop lng, drop point, drop cells, drop rating_avg, drop rating_score, drop featured, drop tags,
            drop folded_name, drop indexed_name, drop words, drop word_keys,
            drop time_zone, drop open_minutes, drop dated_hours, drop holiday_country, drop happy_minutes;
        drop function is_open_by_date;
        drop table public_holidays;

        create table search_changes (id uuid primary key, changed_by xid8 not null);
        create index on search_changes (changed_by);

        create function note_search_changes() returns trigger language plpgsql as $$
        begin
            insert into search_changes select id, pg_current_xact_id() from changed
            on conflict (id) do update set changed_by = excluded.changed_by;
            return null;
        end $$;
        create trigger note_inserts after insert on search_rows referencing new table as changed
            execute function note_search_changes();
        create trigger note_updates after update on search_rows referencing new table as changed
            execute function note_search_changes();
        create trigger note_deletes after delete on search_rows referencing old table as changed
            execute function note_search_changes();
    `);
}

export async function down(): Promise<void> {
    throw new Error('The dropped columns can’t be rebuilt in SQL. Restore a backup to go back.');
}
