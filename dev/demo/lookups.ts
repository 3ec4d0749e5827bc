import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import {placeNotFound} from '../../server/src/features/places/placeQueries';
import type {PlaceRow} from '../../server/src/features/places/tables';
import type {Actor} from '../../server/src/platform/context';

export async function actorAt(db: Knex, email: string): Promise<Actor> {
    const actor = await db('users')
        .leftJoin('sessions', 'userId', 'users.id')
        .where({email})
        .first('users.id', 'sessions.id as sessionId');
    return actor ?? Promise.reject(new Refusal('NOT_FOUND', `${email} has no account.`));
}

export async function placeNamed(db: Knex, name: string): Promise<PlaceRow> {
    return (await db('restaurants').where({name, source: null}).first()) ?? Promise.reject(placeNotFound());
}
