import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {compareAddresses} from './addresses';
import {comparePlaces} from './comparePlaces';
import {Lookalikes} from './lookalikes';

const north = meters => ({lat: 40.7 + meters / 111_195, lng: -73.99});
const listing = (name, address, contactPhone, website) => ({name, address, contactPhone, website});

test('an address is known however it is written, and its house number tells buildings apart', () => {
    const cases = {
        same: [
            ['12 Pier Street', '12 PIER ST, Ste 100'],
            ['12 Pier St', 'Unit 4 - 12 Pier Street'],
            ['12 Pier St #300', 'Harbor Mall, 2nd Floor, 12 Pier St, Alder, NY 11215'],
            ['349 Fifth Avenue', '0349 05TH AVE'],
            ['12-16 Pier St', '14 Pier St'],
            ['Lindenstraße 6', 'Linden Str. 6a'],
            ['Rua 7 de Maio, 120', '120 R. 7 de Maio'],
            ['3, rue des Lilas', '3 Rue des Lilas'],
            ['9 West Street', '9 West St'],
            ['東京都北区桜町２丁目４−６', '桜町2-4-6'],
            ['2/433 Pier St', '433 Pier Street'],
            ['4 - 494 Pier Rd', '#4, 494 Pier Road'],
            ['11 bis rue des Lilas', '11bis Rue des Lilas'],
            ['Lindenstr. 47 10117 Berlin', '47 Lindenstraße'],
            ['5 de Mayo 20', 'Av. 5 de Mayo 20'],
            ['111 N Pier St', '111 Pier Street North'],
        ],
        otherUnit: [
            ['12a Pier St', '12b Pier St'],
            ['Unit 12, 1 Pier St', '1 Pier St Ste 204'],
            ['2 Pier St #B2-10', '2 Pier St #04-31'],
        ],
        sameStreet: [['Pier St', '12 Pier Street']],
        sameNumber: [
            ['12 5th Ave', '12 7th Ave'],
            ['100 East Main St', '100 W Main St'],
        ],
        otherStreet: [['Harbor Mall', '12 Pier St']],
        otherNumber: [
            ['12 Pier St Ste 4', '14 Pier St Ste 4'],
            ['100 Highway 77', '200 Highway 77'],
            ['37-12 Main St', '37-45 Main St'],
            ['1/20 Pier St', '1/48 Pier St'],
            ['4-494 Pier Rd', '480 Pier Rd'],
            ['5 de Mayo 20', '5 de Mayo 44'],
            ['12bis rue des Lilas', '40bis rue des Lilas'],
            ['Harbor Mall, 10200 Main St', 'Suite 4, 10300 Main St'],
            ['桜町1-12-3', '桜町1-1-23'],
            ['中山路100號1樓', '中山路128號1樓'],
        ],
        unknown: [[null, '12 Pier St']],
    };
    for (const [expected, pairs] of Object.entries(cases)) {
        pairs.forEach(pair => assert.equal(compareAddresses(...pair), expected, pair.join(' | ')));
    }
});

test('listings are sure, doubtful or different by all that they say', () => {
    const [PHONE, OTHER_PHONE, SITE] = ['+1 212 555 0101', '212-555-0102', 'https://alba.example'];
    // prettier-ignore
    const cases = [
        ['sure',      30,        ['Alba'],                            ['ALBA CAFE, INC.']],
        ['sure',      250,       ['Alba', '12 Pier St'],              ['Alba', '12 Pier Street']],
        ['sure',      undefined, ['Alba', '12 Pier St', PHONE],       ['Alba Harborside', '12 Pier St', '(212) 555-0101']],
        ['sure',      undefined, ['Alba', '12 Pier St', PHONE],       ['Alba', '12 Pier St', OTHER_PHONE]],
        ['doubtful',  undefined, ['Alba'],                            ['Alba']],
        ['doubtful',  80,        ['Alba'],                            ['Alba']],
        ['doubtful',  10,        ['Trattoria Nonna Pia'],             ['Tratoria Nonna Pia']],
        ['doubtful',  10,        ['Alba', '12 Pier St', PHONE],       ['Birch', '12 Pier St', PHONE]],
        ['doubtful',  10,        ['Alba', '12 Pier St', PHONE, SITE], ['Alba', '30 Pier St', PHONE, SITE]],
        ['doubtful',  0,         ['Sam’s Tavern', '12 Pier St'],      ['Sam’s Grill', '12 Pier St']],
        ['doubtful',  10,        ['Alba Lobby Bar', '1 Elm', PHONE],  ['Alba Roof Grill', '1 Elm', PHONE]],
        ['doubtful',  10,        ['The Alba', '1 Elm', PHONE],        ['Birch Bar at The Alba', '1 Elm', PHONE]],
        ['doubtful',  10,        ['Alba Market', '1 Elm'],            ['Birch (Alba Market)', '1 Elm']],
        ['doubtful',  10,        ['Alba Terminal A', '1 Elm'],        ['Alba Terminal B', '1 Elm']],
        ['doubtful',  10,        ['Bar Mario', 'Via Roma 1'],         ['Bar Maria', 'Via Roma 1']],
        ['doubtful',  10,        ['Alba', '1 Elm Ste 100', PHONE],    ['Alba', '1 Elm Ste 300', PHONE]],
        ['doubtful',  10,        ['Alba', '12 5th Ave'],              ['Alba', '12 7th Ave']],
        ['doubtful',  80,        ['Alba', '1 Elm', PHONE],            ['Alba', '1 Elm', OTHER_PHONE]],
        ['different', 10,        ['Alba', '12 Pier St', PHONE, SITE], ['Alba', '30 Pier St', OTHER_PHONE, SITE]],
        ['different', 0,         ['Alba Pizza', '12 Pier St'],        ['Birch Pizza', '12 Pier St']],
        ['different', 0,         ['Stand 8', '12 Pier St'],           ['Stand 11', '12 Pier St']],
        ['different', 2000,      ['Alba', '12 Pier St', PHONE],       ['Alba', '12 Pier St', PHONE]],
    ];
    for (const [expected, meters, one, other] of cases) {
        const [here, there] = meters === undefined ? [] : [north(0), north(meters)];
        const verdict = comparePlaces({...listing(...one), ...here}, {...listing(...other), ...there});
        assert.equal(verdict, expected, `${one} | ${other}`);
    }
});

test('the verdict holds both ways round, and the look-up finds all that is sure', () => {
    const words = (...list) =>
        fc.array(fc.constantFrom(...list), {minLength: 1, maxLength: 3}).map(parts => parts.join(' '));
    const listings = fc
        .tuple(
            words('Joe’s', 'The', 'Pizza', 'Bar', 'Boathouse', '#2', '金龍'),
            fc.option(fc.oneof(words('12', '12-14', 'Pier', 'St', ',', 'Unit 4'), fc.string())),
            fc.constantFrom(null, '212 555 0101', '212 555 0102', 'none'),
            fc.constantFrom(null, 'joes.example', 'https://www.joes.example/', '/'),
            fc.nat(400),
        )
        .map(([name, address, phone, website, meters]) => ({
            ...listing(name, address, phone, website),
            ...north(meters),
        }));
    fc.assert(
        fc.property(listings, listings, (one, other) => {
            const verdict = comparePlaces(one, other);
            assert.equal(comparePlaces(other, one), verdict);
            assert.equal(comparePlaces(one, one), 'sure');
            assert.ok(verdict !== 'sure' || new Lookalikes([one], item => item).of(other).length === 1);
        }),
        {seed: 7, numRuns: 1_500},
    );
});
