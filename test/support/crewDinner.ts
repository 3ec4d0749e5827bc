import type {Point} from '@sevenish/contract';
import {befriend} from '../../server/test/chat';
import {addPerson} from '../../server/test/people';
import {expect, test, type Phone} from './browser';
import {countTaps} from './countTaps';
import {settle} from './settle';

const NEEDS = {
    'Ana Silva': 'Step-free',
    'Ben Okafor': 'Vegan',
    'Cleo Marsh': 'Gluten-free',
    'Dev Patel': 'Vegan',
    'Elif Kaya': undefined,
};

const tap = (phone: Phone, name: string | RegExp, role = 'button') =>
    phone.getByRole(role, {name, exact: true}).click();

async function setNeed(phone: Phone, need: string) {
    await phone.jumpTo({route: 'Plans/Needs', params: {}});
    await tap(phone, need, 'checkbox');
    await tap(phone, 'Save');
    await settle(phone);
}

async function applyNeeds(phone: Phone) {
    await tap(phone, 'Apply your needs');
    await expect(phone.getByRole('button', {name: 'Withdraw your needs'})).toBeVisible();
    await settle(phone);
}

async function vote(phone: Phone, ...answers: string[]) {
    for (const [index, name] of answers.entries()) {
        await phone.getByRole('radiogroup', {name: 'Your vote for'}).nth(index).getByRole('radio', {name}).click();
    }
    await settle(phone);
}

/**
 * Five people with three different needs settle on Friday's dinner. Not counted are the things that are done once:
 * making the crew, and telling one's own phone one's needs.
 */
export function testCrewDinner(town: string, position: Point, addPlaces: (server) => Promise<unknown>) {
    test(`a crew with three needs decides on a place that suits everyone, in a few taps, in ${town}`, async ({
        server,
        openPhone,
    }) => {
        test.slow();
        server.clock.set('2027-01-15T20:00:00Z');
        await addPlaces(server);
        const people = await Promise.all(Object.keys(NEEDS).map(name => addPerson(server, name)));
        const [organiser, ...friends] = people;
        await Promise.all(friends.map(friend => befriend(organiser, friend)));
        const phones = await Promise.all(
            people.map(async person => {
                const phone = await openPhone(person, {device: {position}});
                await (NEEDS[person.displayName] && setNeed(phone, NEEDS[person.displayName]));
                await phone.openTab('People');
                return phone;
            }),
        );
        const [anas, bens, cleos, devs, elifs] = phones;

        await tap(anas, /^Make a crew/);
        await anas.getByRole('textbox', {name: 'Name'}).fill('Friday crew');
        for (const {displayName} of friends) {
            await tap(anas, displayName, 'checkbox');
        }
        await tap(anas, 'Make the crew');
        await expect(anas.screen.getByText('You, Ben, Cleo, Dev and Elif')).toBeVisible();
        await anas.back();

        const taps = new Map(phones.map(phone => [phone, 0]));
        async function counting(actors: Phone[], steps: (phone: Phone) => Promise<void>) {
            const counts = await Promise.all(actors.map(phone => countTaps(phone, () => steps(phone))));
            actors.forEach((phone, index) => taps.set(phone, taps.get(phone) + counts[index]));
        }

        await counting([bens, cleos], async phone => {
            await tap(phone, /^Friday crew, You/);
            await applyNeeds(phone);
        });
        await counting([anas], async phone => {
            await tap(phone, /^Friday crew, You/);
            await tap(phone, 'Start a plan');
            await applyNeeds(phone);
            await tap(phone, 'Send');
        });
        expect(taps.get(anas)).toBe(4);

        await counting([bens, cleos, devs, elifs], phone => tap(phone, /^Friday crew dinner, Tonight/));
        await counting([devs], applyNeeds);
        await expect(devs.screen.getByText('Suits everyone').first()).toBeVisible();
        await counting([devs, elifs], phone => vote(phone, 'Fine', 'Yes', 'Fine'));
        await counting([bens, cleos], phone => vote(phone, 'Fine', 'Yes'));
        await counting([anas], async phone => {
            await tap(phone, 'Close voting now');
            await tap(phone, 'Close voting');
        });
        expect([...taps.values()]).toEqual([6, 5, 5, 5, 4]);

        await expect(anas.screen.getByText('It’s decided', {exact: true})).toBeVisible();
        const [{id}] = (await organiser.call('listPlans')).items;
        const {winnerId, places} = await organiser.call('getPlan', {id});
        expect(places[1]).toMatchObject({id: winnerId, mealHours: 'open', fit: 'yes'});
        expect(places[1].facts).toEqual(expect.arrayContaining(['vegan', 'gluten_free', 'step_free']));
        for (const phone of phones) {
            await expect(phone.getByRole('button', {name: `It’s decided: ${places[1].name}, Tonight`})).toBeVisible();
        }
    });
}
