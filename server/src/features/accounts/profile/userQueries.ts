import {photoPath, Refusal, type Area, type Person, type User} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {PersonRow, UserRow} from '../tables';

export function toPerson({id, displayName, photoId}: PersonRow): Person {
    return {id, displayName, photoUrl: photoId && photoPath(photoId, 'thumbnail')};
}

export function toUser(row: UserRow): User {
    const {email, birthDate, homeAreaConsent, homeAreaName, homeAreaBbox, notificationsOn, createdAt} = row;
    return {
        ...toPerson(row),
        email,
        birthDate,
        homeAreaConsent,
        homeAreaName,
        homeAreaBBox: homeAreaBbox,
        notificationsOn,
        createdAt,
    };
}

export async function createUser(
    {clock}: Pick<Context, 'clock'>,
    db: Knex,
    user: Pick<UserRow, 'email' | 'displayName' | 'birthDate'> & Partial<UserRow>,
): Promise<UserRow> {
    const [row] = await db('users').insert({createdAt: clock.now(), ...user}, '*');
    return row!;
}

/** Of any status. */
export async function requireUser(db: Knex, id: string): Promise<UserRow> {
    const user = await db('users').where({id}).first();
    if (!user) {
        throw new Refusal('NOT_FOUND', 'This account no longer exists.');
    }
    return user;
}

export async function lockUsers(trx: Knex.Transaction, ids: string[]): Promise<void> {
    await trx('users').whereIn('id', ids).orderBy('id').forNoKeyUpdate().select('id');
}

/**
 * An active account shows the newest photo that was ever approved. If that is taken down it shows none, since the one
 * that it replaced must not come back. The photos are read once the rows are locked, so every earlier change is seen.
 */
export async function setProfilePhotos(trx: Knex.Transaction, ids: string[]): Promise<void> {
    await lockUsers(trx, ids);
    const photoId = trx.raw(`(
        select case when state = 'approved' and users.status = 'active' then id end from photos
        where uploader_id = users.id and restaurant_id is null and approved_at is not null
        order by created_at desc limit 1
    )`);
    await trx('users').whereIn('id', ids).update({photoId});
}

/** People keep their home area under its new name and box, and lose one that is deleted. */
export async function moveHomeAreas(trx: Knex.Transaction, before: Area, after: Area | null): Promise<void> {
    await trx('users')
        .where({homeAreaName: before.name})
        .update({homeAreaName: after?.name ?? null, homeAreaBbox: after?.bbox ?? null});
}
