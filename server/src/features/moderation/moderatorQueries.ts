import type {Knex} from 'knex';

/** False when the address is already a moderator's. */
export async function addModerator(db: Knex, email: string): Promise<boolean> {
    const added = await db('moderators').insert({email}, ['email']).onConflict().ignore();
    return added.length > 0;
}

/** False when the address wasn't a moderator's. */
export async function deleteModerator(db: Knex, email: string): Promise<boolean> {
    return (await db('moderators').where({email}).delete()) > 0;
}

export function listModerators(db: Knex): Promise<string[]> {
    return db('moderators').orderBy('email').pluck('email');
}
