import {range} from 'es-toolkit';
import {befriend} from '../../server/test/chat';
import {addPerson} from '../../server/test/people';
import {addArea, addPlace, addPlaces, TOWN_CENTER} from '../../server/test/places';
import {expect, test, type Phone} from '../support/browser';
import {findFlaws} from '../support/screenFlaws';
import {settle} from '../support/settle';
import {linkTo, listCsv, starredJson, zipOf} from '../support/takeoutFiles';

const SYLLABLES = ['bar', 'dol', 'fim', 'gut', 'ken', 'lop', 'mav', 'nid', 'rum', 'teg'];
const HOME = {address: '41 Hidden Lane', lat: 40.712345, lng: -73.961234};
const POSITION = {lat: 40.701234, lng: -73.951234};

const nameOf = (number: number) =>
    `Chez ${[...String(number).padStart(3, '0')].map(digit => SYLLABLES[digit]).join('')}`;
const PLACES = range(995).map(at => ({
    name: nameOf(at),
    address: `${at + 1} Alder Street`,
    lat: Number((TOWN_CENTER.lat + at * 0.00001 + 0.000003).toFixed(6)),
    lng: -73.952377,
}));
const [starred, wanted, elsewhere] = [PLACES.slice(0, 300), PLACES.slice(300, 900), PLACES.slice(900)];

// 995 places, a chain, and four entries that must stay on the phone.
const ZIP = zipOf({
    'Takeout/Maps (your places)/Saved Places.json': starredJson([...starred, HOME]),
    'Takeout/Maps/My labeled places/Labeled places.json': starredJson([{...HOME, name: 'Hidden home'}]),
    'Takeout/Saved/Want to go.csv': listCsv([
        {name: 'Barista'},
        ...[...wanted, ...elsewhere].map(({name}) => ({name, note: 'Book ahead,\nask for the garden'})),
        {name: '12 Hidden Ridge'},
        {name: 'Hidden friend', note: 'Hidden key', link: linkTo('7 Hidden Road')},
        {name: 'Gesetzte Markierung', link: `https://www.google.com/maps/search/${HOME.lat},${HOME.lng}`},
    ]),
});

async function tap(phone: Phone, name: string | RegExp, role: 'button' | 'checkbox' | 'radio' = 'button') {
    await settle(phone);
    await phone.screen.getByRole(role, {name}).first().click();
}

async function importZip(phone: Phone) {
    await tap(phone, 'Import from Google Maps');
    await phone.pickPhoto({name: ZIP.name, mimeType: 'application/zip', buffer: Buffer.from(ZIP.bytes)}, () =>
        tap(phone, 'Choose files'),
    );
    await expect(phone.screen.getByText('3 addresses and dropped pins stay on this phone.')).toBeVisible();
    await tap(phone, 'Show');
    await expect(phone.screen.getByRole('checkbox', {name: '12 Hidden Ridge', checked: false})).toBeInViewport();
    expect(await findFlaws(phone)).toEqual([]);
    await tap(phone, 'Find 996 places');
}

test('a zip of 1,000 entries becomes lists to share and plan from, and nothing private is sent', async ({
    server,
    openPhone,
}) => {
    test.slow();
    const branches = ['12 Bedford Avenue', '80 Union Street'].map(address => ({name: 'Barista', address}));
    await addPlaces(server, [...starred, ...wanted, ...branches]);
    await addArea(server, {name: 'Farport', bbox: [-75.3, 39.8, -75, 40.1]});
    await addPlace(server, {name: elsewhere[0].name, lat: 39.95, lng: -75.15});
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    await befriend(ana, ben);
    const listsOf = async person =>
        (await person.call('listLists', {})).items.map(list => [list.name, list.placeCount, list.nameCount]);

    const phone = await openPhone(ana, {device: {position: POSITION}});
    const sent: string[] = [];
    phone.on('request', request => sent.push(decodeURIComponent(request.url()), request.postData() ?? ''));
    phone.on('websocket', socket => socket.on('framesent', ({payload}) => sent.push(String(payload))));
    await phone.restart();

    await phone.openTab('You');
    await phone.jumpTo({route: 'Lists/All'});
    await importZip(phone);
    await tap(phone, /80 Union Street/, 'checkbox');
    expect(await findFlaws(phone)).toEqual([]);
    await tap(phone, 'Save 996 places (95 by name only)');
    await tap(phone, 'Done');

    await importZip(phone);
    await tap(phone, 'Save 996 places (96 by name only)');
    await expect(phone.screen.getByText('Nothing new')).toBeVisible();
    await tap(phone, 'Done');
    expect(await listsOf(ana)).toEqual([
        ['Saved places', 300, 0],
        ['Want to go', 601, 95],
    ]);

    await tap(phone, /^Want to go/);
    await tap(phone, '95 names not found');
    await tap(phone, /another area/);
    await tap(phone, 'Farport', 'radio');
    await tap(phone, /^Save 1 place/);
    await tap(phone, 'Done');
    await settle(phone);
    await phone.back();
    await expect(phone.screen.getByText('94 names not found')).toBeVisible();

    await tap(phone, 'Share this list');
    await tap(phone, 'Share with Ben Okafor');
    await expect.poll(() => listsOf(ben)).toContainEqual(['Want to go', 602, 94]);
    await settle(phone);
    await phone.back();

    await tap(phone, 'Start a vote');
    const lastImported = phone.screen.getByRole('checkbox', {name: /^Chez rum/});
    await lastImported.nth(0).click();
    await lastImported.nth(1).click();
    await tap(phone, 'Vote on these 2');
    await tap(phone, 'Ben Okafor', 'checkbox');
    await tap(phone, 'Start the vote');
    await expect.poll(async () => (await ben.call('listPlans', {})).items).toHaveLength(1);
    await expect(phone.screen.getByRole('radio', {name: /^Yes/})).toHaveCount(2);

    const traffic = sent.join('\n');
    expect(traffic).toContain(starred[0].address);
    // A box on the grid has at most four decimals, and every position here has six.
    expect(traffic.match(/Hidden|Markierung|google|\b(40|73)\.\d{5,}/g)).toBeNull();
});
