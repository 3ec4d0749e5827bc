import type {InputOf, Vote} from '@sevenish/contract';
import {FormBrowser} from '../../dev/signIn/FormBrowser';
import {notify} from '../src/features/notifications';
import {fromNow} from '../src/platform/time/fromNow';
import {befriend, connectAs} from './chat';
import {eventually} from './eventually';
import {addPerson, type TestPerson} from './people';
import {addPlaces, everyDay} from './places';
import type {TestServer} from './server';

type Fields = Partial<InputOf<'createPlan'>>;
type Identified = {id: string};

/** The input for a plan in three hours, whose voting closes in two. */
export function planOf(
    {context}: Pick<TestServer, 'context'>,
    places: Identified[],
    friends: Identified[],
    fields: Fields = {},
) {
    return {
        title: 'Friday dinner',
        startsAt: fromNow(context, {hours: 3}).toISOString(),
        closesAt: fromNow(context, {hours: 2}).toISOString(),
        restaurantIds: places.map(({id}) => id),
        friendIds: friends.map(({id}) => id),
        ...fields,
    };
}

export async function addOpenPlaces(server: TestServer, names: string[]) {
    const ids = await addPlaces(
        server,
        names.map(name => ({name, hours: everyDay('00:00', '00:00')})),
    );
    return ids.map(id => ({id}));
}

/** Ana's plan, with her friends Ben and Cleo, between three places that never close. */
export async function addPlan(server: TestServer, fields: Fields = {}) {
    const ana = await addPerson(server, 'Ana Silva');
    const [ben, cleo] = [await addPerson(server, 'Ben Okafor'), await addPerson(server, 'Cleo Marsh')];
    await Promise.all([befriend(ana, ben), befriend(ana, cleo)]);
    const places = await addOpenPlaces(server, ['Xi’an House', 'Yard Pizza', 'Zest']);
    const {id} = await ana.call('createPlan', planOf(server, places, [ben, cleo], fields));
    return {
        id,
        ana,
        ben,
        cleo,
        places,
        read: (viewer = ana) => viewer.call('getPlan', {id}),

        /** What the thread says, oldest first. */
        async lines(reader = ana) {
            const {items} = await reader.call('listMessages', {id});
            return items.map(({body}) => body).reverse();
        },

        /** Answers for the first places, in order. */
        async vote(voter: TestPerson, ...votes: Vote[]) {
            for (const [index, vote] of votes.entries()) {
                await voter.call('voteInPlan', {id, restaurantId: places[index]!.id, vote});
            }
        },
    };
}

/** Gives a function that says which banners the person has had since it last said. A marker shows that all are in. */
export async function listenAs(server: TestServer, person: TestPerson) {
    const phone = await connectAs(server, person);
    return async () => {
        await notify(server.context, server.db, [person.id], {title: '', body: 'end', link: '', from: []});
        await eventually(() => phone.all('notice').some(({body}) => body === 'end'));
        const bodies = phone.all('notice').map(({body}) => body);
        phone.frames.length = 0;
        return bodies.filter(body => body !== 'end');
    };
}

export async function openAsGuest(url: string) {
    const browser = new FormBrowser();
    await browser.open(url);
    return Object.assign(browser, {
        join: (displayName: string) => browser.open(url, {displayName, oldEnough: 'true'}),
        vote: (place: Identified, vote: string) => browser.open(url, {restaurantId: place.id, vote}),
    });
}
