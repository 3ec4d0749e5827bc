import {endpoints, parse, soughtBox} from '@sevenish/contract';
import {attempt, chunk, range} from 'es-toolkit';
import fc from 'fast-check';
import {fileOf, linkTo, listCsv, starredJson, zipOf} from '../../../test/support/takeoutFiles';
import {csvNameOf, isSameListName, Unreadable} from '../../entities/takeout';
import {inBatches} from '../../services/takeout/batches';
import {readFiles} from './readFiles';
import {readPasted} from './readPasted';

const SEEDED = {seed: 21, numRuns: 150};
const FORNO = {name: 'Forno Nove', address: '9 Alder St, Alderport', lat: 40.67183, lng: -73.98388};
const ADDRESSES = [
    ...['1 Example Street', '37-12 W 4th St Apt 3B', '350 Broadway, New York', '12 Avenue U', '8 rue des Lilas'],
    ...[
        'Hauptstraße 5a',
        'Via Roma, 12',
        'Keizersgracht 40',
        '東京都渋谷区神南１丁目',
        'Q2MV+3P Brooklyn',
        'Dropped pin',
    ],
    ...['40.6701,-73.9801', '40°40\'12.4"N 73°58\'48.4"W'],
];
const DOUBTFUL = ['12 Saddle Ridge', 'Unter den Linden 7', 'Тверская улица, 9', '390 Social', 'Home', 'Mom’s house'];
const BUSINESSES = [
    '5th Avenue Diner',
    '12 Chairs Cafe',
    'Court Street Grocers',
    'Via Carota',
    'St. Anselm',
    'Al Di Là',
    '金龍',
];

const readCsv = (text: string) => readFiles([fileOf('Brunch.csv', text)]);
const namesIn = ({entries}) => entries.map(entry => entry.name);

test('a list reads alike however it was saved, and in any language', () => {
    const note = fc
        .array(fc.constantFrom('go', 'é', ',', ';', ', ', '"', '\t', '\n', '\n```', '🍕'))
        .map(parts => `a${parts.join('')}z`);
    const places = fc.uniqueArray(fc.record({name: fc.constantFrom(...BUSINESSES, 'Salt, Fat; "Heat"'), note}), {
        minLength: 1,
        selector: place => place.name,
    });
    const format = fc.record({
        delimiter: fc.constantFrom(',', ';', '\t'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        quotes: fc.boolean(),
        above: fc.constantFrom([], [['For winter, mostly; ask Jo'], ['']]),
        headings: fc.constantFrom(
            ['Title', 'Note', 'URL', 'Tags', 'Comment'],
            ['TITEL ', 'NOTIZ ', 'URL '],
            ['Titel', 'Bemærkning', 'URL'],
            ['Τίτλος', 'Σημείωση', 'Διεύθυνση URL'],
        ),
    });
    fc.assert(
        fc.property(places, format, fc.constantFrom('', '\ufeff'), fc.boolean(), (saved, how, mark, zipped) => {
            const text = mark + listCsv(saved, how);
            const takeout = zipped ? readFiles([zipOf({'Takeout/Gespeichert/Brunch.csv': text})]) : readCsv(text);
            expect(takeout.entries).toEqual(saved.map(place => ({...place, list: 'Brunch'})));
        }),
        SEEDED,
    );
});

test('whatever a file holds, it is refused in words or gives requests that the server takes', () => {
    const text = fc.oneof(fc.string({unit: 'binary'}), fc.string(), fc.constantFrom('🍕'.repeat(2500), '\0', '\ud83c'));
    const file = fc.oneof(
        fc.uint8Array().map(bytes => ({name: 'a.csv', bytes})),
        fc.nat(250).map(end => ({name: 'a.zip', bytes: zipOf({'a.csv': listCsv([FORNO])}).bytes.slice(0, end)})),
        fc.array(fc.jsonValue()).map(features => fileOf('a.json', JSON.stringify({features}))),
        fc
            .array(fc.record({name: text, note: text, link: fc.constant('')}))
            .map(rows => fileOf('a.csv', listCsv(rows))),
        fc
            .array(
                fc.record({
                    name: text,
                    address: text,
                    lat: fc.double({min: -95, max: 95}),
                    lng: fc.double({min: -185, max: 185}),
                }),
            )
            .map(rows => fileOf('a.json', starredJson(rows))),
    );
    fc.assert(
        fc.property(file, picked => {
            const [error, takeout] = attempt(() => readFiles([picked]));
            expect(error ?? new Unreadable()).toBeInstanceOf(Unreadable);
            for (const items of inBatches(chunk(takeout?.entries ?? [], 7), 100)) {
                expect(Buffer.byteLength(JSON.stringify({items}))).toBeLessThan(64_000);
                parse(endpoints.matchPlaces.input, {area: 'Alderport', items});
                parse(endpoints.addListEntries.input.omit(['id']), {items});
            }
        }),
        SEEDED,
    );
});

test.each(ADDRESSES)('%s stays on the phone, under any label and from any source', address => {
    const sources = [
        readCsv(listCsv([FORNO, {name: address}])),
        readCsv(listCsv([FORNO, {name: 'Jo', note: 'Ring twice', link: linkTo(address)}])),
        readFiles([fileOf('a.json', starredJson([FORNO, {...FORNO, name: undefined, address}]))]),
        readFiles([fileOf('a.json', starredJson([FORNO, {...FORNO, name: address, address}], {older: true}))]),
        readPasted('Brunch', `Forno Nove\n${address}`),
    ];
    expect(sources.map(takeout => [namesIn(takeout), takeout.withheld])).toEqual(Array(5).fill([['Forno Nove'], 1]));
});

test('a name that could be an address waits for the person’s word, and no other does', () => {
    const {entries} = readCsv(listCsv([...DOUBTFUL, ...BUSINESSES].map(name => ({name}))));
    expect(namesIn({entries: entries.filter(entry => entry.mayBePrivate)})).toEqual(DOUBTFUL);
    expect(namesIn({entries: entries.filter(entry => !entry.mayBePrivate)})).toEqual(BUSINESSES);

    const starred = ['9 Alder Rise', 'Home', 'Pier 39'].map(name => ({...FORNO, name}));
    const doubts = readFiles([fileOf('a.json', starredJson(starred))]).entries.map(entry => entry.mayBePrivate);
    expect(doubts).toEqual([true, true, undefined]);
});

test('a zip gives its lists and starred places, with a box for a position, and nothing else', () => {
    const takeout = readFiles([
        zipOf({
            'Takeout/Maps (your places)/Saved Places.json': starredJson([FORNO, {lat: 0, lng: 0}]),
            'Takeout/Maps (your places)/Reviews.json': starredJson([{...FORNO, name: 'Awful'}]).replace(
                '"location"',
                '"five_star_rating_published":1,$&',
            ),
            'Takeout/Maps/My labeled places/Labeled places.json': 'not opened',
            'Takeout/Saved/Brunch.csv': listCsv([
                {name: 'Greenhouse'},
                {name: 'A recipe', link: 'https://example.com/'},
            ]),
            'Takeout/Contacts/All.csv': 'Name,Address,Notes\nJo,1 Example Street,',
            '__MACOSX/Saved/._Brunch.csv': 'not opened',
        }),
    ]);
    expect(takeout).toEqual({
        entries: [
            {list: 'Saved places', name: FORNO.name, address: FORNO.address, bbox: soughtBox(FORNO)},
            {list: 'Brunch', name: 'Greenhouse'},
        ],
        withheld: 1,
        shortenedNotes: 0,
        otherFiles: ['All.csv'],
    });
});

test('pasted lines lose their bullets and links', () => {
    const text = `1. Greenhouse\r\n-----\n\n - [x] Cedar House https://example.com/a\n${linkTo('Casa Colibrí')}\nBarista, 12 Bedford Ave`;
    expect(readPasted('Brunch', text).entries).toEqual([
        ...['Greenhouse', 'Cedar House', 'Casa Colibrí'].map(name => ({list: 'Brunch', name})),
        {list: 'Brunch', name: 'Barista', address: '12 Bedford Ave', mayBePrivate: true},
    ]);
});

test('a short link is neither a name nor a withheld address', () => {
    const link = 'https://maps.app.goo.gl/Xy12';
    expect(readPasted('Brunch', `Greenhouse\n${link}`)).toMatchObject({entries: [{name: 'Greenhouse'}], withheld: 0});
    expect(() => readPasted('Brunch', link)).toThrow(/paste each place’s name/);
});

test('an exported place keeps its id and its guarded note, even if it is named for its address', () => {
    const placeId = '0b1f6c52-3c1e-4f0a-9d57-6a2f1e8c4b33';
    const row = (name: string) =>
        `"${name}","'- go early","${name}, Alderport",40.7,-73.9,https://a.example/p/${placeId}`;
    const names = ['15 Romolo', '701 Broadway'];
    const {entries} = readCsv(['Title,Note,Address,Latitude,Longitude,URL', ...names.map(row)].join('\r\n'));
    expect(entries).toMatchObject(names.map(name => ({name, placeId, note: '- go early', mayBePrivate: undefined})));
});

test.each([
    [/“a.png” isn’t a list/, () => [{name: 'a.png', bytes: Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1')}]],
    [/workbook/, () => [{...zipOf({'xl/workbook.xml': ''}), name: 'Brunch.xlsx'}]],
    [/file type \.zip/, () => [fileOf('takeout.tgz', 'packed')]],
    [/“bank.csv” isn’t a list/, () => [fileOf('a.csv', listCsv([FORNO])), fileOf('bank.csv', 'Date,Amount\n1,2')]],
    [/Row 2 .* quotation mark/, () => [fileOf('a.csv', 'Title,Note,URL\nLucali,"Go early,\n1 Example Street,,')]],
    [/no saved places/, () => [zipOf({'Takeout/Mail/All.mbox': ''})]],
    [/more than 20 MB/, () => Array(21).fill(zipOf({'a.json': ' '.repeat(1_000_000)}))],
    [/10,001 places/, () => [fileOf('a.csv', `Title,Note\n${'Lucali,\n'.repeat(10_001)}`)]],
    [/201 lists/, () => range(201).map(at => fileOf(`List ${at}.csv`, listCsv([FORNO])))],
])('a refusal says %s', (message, files) => {
    expect(() => readFiles(files())).toThrow(message);
});

test('an exported file is read as the list that it came from, and as no other', () => {
    const names = ['Pizza', 'Pizza 🍕', '🍕', '🍣', '❤️ 👩‍🍳', 'Cheap $', 'Cheap $$', 'खाना', '../Tea <3 | Café'];
    const listsMatching = (name: string) => {
        const [{list}] = readFiles([fileOf(csvNameOf(name), listCsv([FORNO]))]).entries;
        return names.filter(other => isSameListName(other, list));
    };
    expect(names.map(listsMatching)).toEqual(names.map(name => [name]));
    expect(csvNameOf('../Tea <3 | Café')).toBe('tea-3-café.csv');
});
