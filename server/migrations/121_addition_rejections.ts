import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table addition_rejections (
            restaurant_id uuid primary key references restaurants on delete cascade,
            reason text not null
        );

        -- A place that is listed after all may be hidden again one day, for another reason.
        create function forget_addition_rejection() returns trigger language plpgsql as $$
        begin
            delete from addition_rejections where restaurant_id = new.id;
            return null;
        end $$;
        create trigger listed_after_all after update of status on restaurants
            for each row when (old.status = 'hidden' and new.status = 'live')
            execute function forget_addition_rejection();
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop function forget_addition_rejection cascade; drop table addition_rejections');
}
