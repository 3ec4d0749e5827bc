import {deburr, range} from 'es-toolkit';
import {createUser} from '../../server/src/features/accounts/profile/userQueries';
import {openSession} from '../../server/src/features/accounts/sessions/sessionService';
import type {Actor, Context} from '../../server/src/platform/context';
import {TEST_LOGINS, type LoginName} from './logins';

// The lengths share no factor, so pairing them in step repeats no name.
const FIRST_NAMES =
    `Ana Ben Carmen Dev Elif Felix Grace Hugo Imani Jules Kofi Lena Mateo Nadia Owen Paloma Quinn Rosa Sam
    Tomás Uma Victor Wren`.split(/\s+/);
const LAST_NAMES =
    `Adler Brooks Castillo Dang Ellis Farouk Greene Haddad Ito Jensen Kowalski Lund Mbeki Novak Ortiz Park
    Reyes Silva Walsh`.split(/\s+/);
const NEIGHBOURS = 60;
const PROPRIETORS = 20;

/** Can be handed to any service as its actor. */
export interface DemoPerson extends Actor {
    email: string;
    displayName: string;
}

export interface Cast extends Record<LoginName, DemoPerson> {
    /** People who rate, share photos and make up the numbers. */
    neighbours: DemoPerson[];
    /** The owners of the places that aren't the test owner's. */
    proprietors: DemoPerson[];
}

export async function seedCast(context: Context): Promise<Cast> {
    const {db} = context;
    async function add({email, displayName}: Pick<DemoPerson, 'email' | 'displayName'>): Promise<DemoPerson> {
        const {id} = await createUser(context, db, {email, displayName, birthDate: '1992-04-18'});
        await openSession(context, db, id);
        const session = await db('sessions').where({userId: id}).first('id');
        return {id, sessionId: session!.id, email, displayName};
    }
    function addExtra(index: number): Promise<DemoPerson> {
        const names = [FIRST_NAMES[index % FIRST_NAMES.length], LAST_NAMES[(index * 7) % LAST_NAMES.length]];
        return add({displayName: names.join(' '), email: `${deburr(names.join('.')).toLowerCase()}@sevenish.test`});
    }

    const logins = await Promise.all(
        Object.entries(TEST_LOGINS).map(async ([name, login]) => [name, await add(login)]),
    );
    const extras = await Promise.all(range(NEIGHBOURS + PROPRIETORS).map(addExtra));
    return {
        ...Object.fromEntries(logins),
        neighbours: extras.slice(0, NEIGHBOURS),
        proprietors: extras.slice(NEIGHBOURS),
    };
}
