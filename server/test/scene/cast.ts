import {walkConsoleSignIn} from '../../../dev/signIn/walkConsoleSignIn';
import {addModerator} from '../../src/console/moderators';
import {addPerson} from '../people';
import {addArea, addPlace, everyDay} from '../places';
import type {TestServer} from '../server';

/** Each is named by what they are to Ana. The rival owns another place. */
export const SIGNED_IN = ['stranger', 'friend', 'blocked', 'rival', 'moderator', 'ana'];
export const ROLES = ['nobody', 'suspended', ...SIGNED_IN];
const EXTRAS = ['diner', 'neighbour', 'cousin'];

/** A reply that names this too is a list of all areas, and tells nobody's home. */
export const EMPTY_AREA = 'Telltale home of no one';
const FAR_AWAY = [10, 10, 11, 11];

/** People who each have an address, a birth date and a home area unlike anyone else's. */
export async function addCast(server: TestServer) {
    const cast = {};
    await addArea(server, {name: EMPTY_AREA, bbox: FAR_AWAY});
    for (const [index, role] of ['suspended', ...SIGNED_IN, ...EXTRAS].entries()) {
        const person = await addPerson(server, `Telltale ${role}`);
        const [birthDate, homeAreaName] = [`${1951 + index}-03-04`, `Telltale home of the ${role}`];
        await server.db('users').where({id: person.id}).update({birthDate});
        await addArea(server, {name: homeAreaName, bbox: FAR_AWAY});
        await person.call('updateAccount', {homeAreaConsent: true, homeAreaName});
        cast[role] = {...person, birthDate, homeAreaName};
    }

    // Until suspended, that person has every right that there is.
    for (const person of [cast.ana, cast.rival, cast.suspended]) {
        person.venue = await addPlace(server, {
            ownerUserId: person.id,
            tier: 'premium',
            hours: everyDay('00:00', '00:00'),
        });
    }
    for (const {email} of [cast.moderator, cast.suspended]) {
        await addModerator(server.db, email);
    }
    await Promise.all(
        Object.values(cast).map(async person => (person.browser = await walkConsoleSignIn(server, person.email))),
    );
    return cast;
}
