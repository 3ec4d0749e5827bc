import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    // The photo itself stays, and shows again when the account is restored.
    await db.raw(`update users set photo_id = null where status = 'suspended'`);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        update users set photo_id = (
            select case when state = 'approved' then id end from photos
            where uploader_id = users.id and restaurant_id is null and approved_at is not null
            order by created_at desc limit 1
        )
        where status = 'suspended'
    `);
}
