import {boxAround, wrapLongitude} from '@sevenish/contract';
import fc from 'fast-check';
import {namePins, overlap, PIN, projection} from './pinNames';

const WIDTH = 390;
const textOf = ({name}) => name;
const offset = fc.integer({min: -900, max: 900}).map(units => units / 1e5);

test('no name or disc touches another or a dot, and no name leaves the view, at the date line too', () => {
    const places = fc.array(fc.tuple(offset, offset, fc.string({minLength: 1, maxLength: 60})), {size: 'medium'});
    fc.assert(
        fc.property(fc.constantFrom(-74, 180), places, (lng, given) => {
            const view = boxAround({lat: 41, lng}, 0.01, 0.02);
            const pins = given.map(([north, east, name]) => ({lat: 41 + north, lng: wrapLongitude(lng + east), name}));
            const squareAt = projection(view, WIDTH);
            const drawn = namePins(pins, {view, width: WIDTH, textOf});
            const dots = drawn.filter(({name}) => !name).map(({pin}) => squareAt(pin, PIN.dot));
            const named = drawn.filter(({name}) => name);
            const discs = named.map(({pin}) => squareAt(pin, PIN.disc));
            const names = named.map(({name: {side, width}}, index) => {
                const {x, y} = discs[index];
                const reach = PIN.disc / 2 + PIN.gap + width / 2;
                return {x: side === 'right' ? x + reach : x - reach, y, width, height: PIN.nameHeight};
            });

            const touched = one => [...discs, ...names, ...dots].some(other => other !== one && overlap(one, other));
            expect([...discs, ...names].filter(touched)).toEqual([]);
            expect(names.filter(({x, width}) => x - width / 2 < 0 || x + width / 2 > WIDTH)).toEqual([]);
        }),
        {seed: 1},
    );
});

test('the best results get the names, on the side where there is room', () => {
    const view = boxAround({lat: 41, lng: -74}, 0.006, 0.02);
    const pins = [
        {name: 'At the east edge', lat: 41.002, lng: -73.991},
        {name: 'Out of view', lat: 41.01, lng: -74},
        {name: 'In the west', lat: 41, lng: -74.009},
        {name: 'By the locate button', lat: 40.998, lng: -73.991},
    ];
    expect(namePins(pins, {view, width: WIDTH, textOf}).map(({name}) => name?.side)).toEqual([
        'left',
        undefined,
        'right',
        undefined,
    ]);
});
