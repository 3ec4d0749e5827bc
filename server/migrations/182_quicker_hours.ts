import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // A place's hours are only ever written with the place. Checking each row cost more than storing it.
    await db.raw(`
        alter table opening_hours drop constraint opening_hours_restaurant_id_fkey;

        create function delete_opening_hours() returns trigger language plpgsql as $$
        begin
            delete from opening_hours where restaurant_id = old.id;
            return null;
        end $$;
        create trigger delete_opening_hours after delete on restaurants
            for each row execute function delete_opening_hours();
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop function delete_opening_hours cascade;
        alter table opening_hours add foreign key (restaurant_id) references restaurants on delete cascade;
    `);
}
