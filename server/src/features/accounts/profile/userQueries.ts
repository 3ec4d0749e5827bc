import {photoPath, type Box, type Person, type User} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';

export interface PersonRow {
    id: string;
    displayName: string;
    photoId: string | null;
}

/** A row that is not deleted: deletion empties the address and the birth date. */
export interface UserRow extends PersonRow {
    email: string;
    birthDate: string;
    homeAreaConsent: boolean;
    homeAreaName: string | null;
    homeAreaBbox: Box | null;
    notificationsOn: boolean;
    status: 'active' | 'suspended' | 'deleted';
    createdAt: string;
}

export function toPerson(_context: Context, {id, displayName, photoId}: PersonRow): Person {
    return {id, displayName, photoUrl: photoId && photoPath(photoId, 'thumbnail')};
}

export function toUser(context: Context, row: UserRow): User {
    const {email, birthDate, homeAreaConsent, homeAreaName, homeAreaBbox, notificationsOn, createdAt} = row;
    return {
        ...toPerson(context, row),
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
    return row;
}
