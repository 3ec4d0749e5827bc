import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // Until a row is rebuilt it has no words, and is found by its tags and the trigrams of its name.
    await db.raw(`
        alter table search_rows
            add words tsvector not null default '',
            add word_keys tsvector not null default '',
            add rating_score double precision not null default 0;
        drop index search_rows_matching;
        create index search_rows_matching on search_rows
            using gin (cells, (array_to_tsvector(tags) || word_keys), indexed_name gin_trgm_ops)
            with (gin_pending_list_limit = 512);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        alter table search_rows drop words, drop word_keys, drop rating_score;
        create index search_rows_matching on search_rows using gin (cells, tags, indexed_name gin_trgm_ops)
            with (gin_pending_list_limit = 512);
    `);
}
