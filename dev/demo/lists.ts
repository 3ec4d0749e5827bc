import {putListPlace} from '../../server/src/features/lists/entries/entryService';
import {addListEntries} from '../../server/src/features/lists/entries/importService';
import {createList} from '../../server/src/features/lists/listService';
import {addListMember} from '../../server/src/features/lists/members/memberService';
import type {Actor} from '../../server/src/platform/context';
import type {Demo} from './Demo';
import type {DemoPlace} from './places';

type Entry = [adder: Actor, place: DemoPlace, note?: string];

const IMPORTED_NOTES = [
    'Priya’s brother swears by it',
    undefined,
    'Go before six.\nNo bookings.',
    undefined,
    undefined,
];
const NOT_FOUND = [
    {name: 'Lantern & Ladle', note: 'The dumpling place from our trip'},
    {name: 'Osteria del Ponte', address: '14 Bridge Row, Eastwick'},
    {name: 'Saturday Fish Stall'},
];

async function shareList({context}: Demo, name: string, [owner, ...friends]: [Actor, ...Actor[]], entries: Entry[]) {
    const {id} = await createList(context, owner, {name});
    for (const friend of friends) {
        await addListMember(context, owner, {id, userId: friend.id});
    }
    for (const [adder, place, note] of entries) {
        await putListPlace(context, adder, {id, restaurantId: place.id, note});
    }
}

export async function seedLists(demo: Demo): Promise<void> {
    const {context, known, places} = demo;
    const {alex, mara, jonah} = demo.cast;

    const found = places
        .filter((_place, index) => index % 13 === 12)
        .map(({id, name}, index) => ({restaurantId: id, name, note: IMPORTED_NOTES[index]}));
    const {id} = await createList(context, alex, {name: 'Want to go'});
    await addListEntries(context, alex, {id, items: [...found, ...NOT_FOUND]});

    await shareList(
        demo,
        'Cheap and cheerful',
        [mara, alex],
        [
            [mara, known.casaColibri, 'Three tacos is plenty'],
            [mara, known.nightOwl],
        ],
    );
    await shareList(
        demo,
        'Date nights',
        [alex, mara, jonah],
        [
            [alex, known.cedarHouse],
            [jonah, known.fornoNove, 'Book a week ahead.\nSit by the oven in winter.'],
            [mara, known.sushiKaze, 'Ask for the counter'],
            [alex, known.greenhouse, 'Quiet enough to talk'],
        ],
    );
}
