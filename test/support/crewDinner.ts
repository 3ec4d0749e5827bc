import type {Point} from '@sevenish/contract';
import {befriend} from '../../server/test/chat';
import {addPerson} from '../../server/test/people';
import {expect, test, type Phone} from './browser';
import {countTaps} from './countTaps';
import {settle} from './settle';

interface Town {
    name: string;
    position: Point;
    /** As the form for needs names them. */
    needs: [string, string, string];
    /** What the winner's card must say, if it meets them. */
    suitable: object;
    addPlaces(server): Promise<unknown>;
}

const NAMES = ['Ana Silva', 'Ben Okafor', 'Cleo Marsh', 'Dev Patel', 'Elif Kaya'];

const tap = (phone: Phone, name: string | RegExp, role = 'button') =>
    phone.getByRole(role, {name, exact: true}).click();

async function setNeed(phone: Phone, need: string) {
    await phone.jumpTo({route: 'Plans/Needs', params: {}});
    await tap(phone, need, need.startsWith('Up to') ? 'radio' : 'checkbox');
    await tap(phone, 'Save');
    await settle(phone);
}

async function applyNeeds(phone: Phone) {
    await tap(phone, 'Apply your needs');
    await expect(phone.getByRole('button', {name: 'Withdraw your needs'})).toBeVisible();
    await settle(phone);
}

async function vote(phone: Phone, answers: string[]) {
    for (const [index, name] of answers.entries()) {
        await phone.getByRole('radiogroup', {name: 'Your vote for'}).nth(index).getByRole('radio', {name}).click();
    }
    await settle(phone);
}

/**
 * Five people with three different needs settle on Friday's dinner. Every tap from the People tab to the result is
 * counted. Not counted are scrolling, making the crew, and telling one's own phone one's needs.
 */
export function testCrewDinner({name: town, position, needs, suitable, addPlaces}: Town) {
    test(`a crew with three needs decides on a place that suits everyone, in a few taps, in ${town}`, async ({
        server,
        openPhone,
    }) => {
        test.slow();
        server.clock.set('2027-01-15T20:00:00Z');
        await addPlaces(server);
        const people = await Promise.all(NAMES.map(name => addPerson(server, name)));
        const [organiser, ...friends] = people;
        await Promise.all(friends.map(friend => befriend(organiser, friend)));
        // Dev has the same need as Ben, and Elif has none.
        const needOfEach = [...needs, needs[1]];
        const phones = await Promise.all(
            people.map(async (person, index) => {
                const phone = await openPhone(person, {device: {position}});
                await (needOfEach[index] && setNeed(phone, needOfEach[index]));
                await phone.openTab('People');
                return phone;
            }),
        );
        const [anas, ...invited] = phones;
        const [bens, cleos, devs] = invited;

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

        await counting([anas], async phone => {
            await tap(phone, /^Friday crew, You/);
            await tap(phone, 'Start a plan');
            await tap(phone, 'Apply your needs');
            await tap(phone, 'Send');
        });
        expect(taps.get(anas)).toBe(4);

        await counting(invited, phone => tap(phone, /^Friday crew dinner, Tonight/));
        await counting([bens, cleos, devs], applyNeeds);
        for (const phone of phones) {
            await expect(phone.screen.getByText('Suits everyone').first()).toBeVisible();
        }
        const latestPlan = async () =>
            organiser.call('getPlan', {id: (await organiser.call('listPlans')).items.at(-1).id});
        const answers = (await latestPlan()).places.map(({fit}) => (fit === 'yes' ? 'Yes' : 'Fine'));
        expect(answers).toHaveLength(3);
        await counting(phones, phone => vote(phone, answers));
        expect([...taps.values()]).toEqual([4 + 3, 5, 5, 5, 4]);

        await expect(anas.screen.getByText('It’s decided', {exact: true})).toBeVisible();
        const {winnerId, places} = await latestPlan();
        const winner = places.find(({id}) => id === winnerId);
        expect(winner).toMatchObject({mealHours: 'open', fit: 'yes', tally: {yes: 5}, ...suitable});
        for (const phone of phones) {
            await expect(phone.getByRole('button', {name: `It’s decided: ${winner.name}, Tonight`})).toBeVisible();
        }

        // Needs that are applied to the crew, once, shape the suggestions for all its later plans.
        for (const phone of [anas, bens, cleos]) {
            await phone.back();
            await tap(phone, /^Friday crew, You/);
            await applyNeeds(phone);
        }
        await anas.back();
        const tapsToPlanAgain = await countTaps(anas, async () => {
            await tap(anas, /^Friday crew, You/);
            await tap(anas, 'Plan again');
            await tap(anas, 'Send');
        });
        expect(tapsToPlanAgain).toBe(3);
        await expect(bens.getByRole('button', {name: /^Friday crew dinner, Fri, Jan 22, 7\sPM/})).toBeVisible();
        expect((await latestPlan()).places.map(({fit}) => fit).join()).toMatch(/^yes,yes,(yes|unknown)$/);
    });
}
