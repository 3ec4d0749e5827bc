import type {Knex} from 'knex';

/** False when they were one already. */
export async function addModerator(db: Knex, email: string): Promise<boolean> {
    const added = await db('moderators').insert({email}, ['email']).onConflict().ignore();
    return added.length > 0;
}

/** False when they weren't one. */
export function removeModerator(db: Knex, email: string): Promise<boolean> {
    return db.transaction(async trx => {
        const removed = (await trx('moderators').where({email}).delete()) > 0;
        if (removed) {
            await trx('consoleSessions').where({email}).delete();
        }
        return removed;
    });
}

export function listModerators(db: Knex): Promise<string[]> {
    return db('moderators').orderBy('email').pluck('email');
}
