import {boxAround, boxContains, wrapLongitude} from '@sevenish/contract';
import fc from 'fast-check';
import {groupPins} from '../factories/pinGroups';
import {frameHolding, isSameView} from './mapFrames';

const degrees = limit => fc.integer({min: -limit * 1e5, max: limit * 1e5}).map(units => units / 1e5);
const town = fc
    .tuple(
        degrees(70),
        fc.oneof(degrees(180), fc.constant(180)),
        fc.array(fc.tuple(degrees(0.5), degrees(0.5)), {minLength: 1, maxLength: 40}),
    )
    .map(([lat, lng, offsets]) =>
        offsets.map(([north, east], id) => ({id, lat: lat + north, lng: wrapLongitude(lng + east)})),
    );

test('a frame holds its places, and its pins stand for each of them once, across the date line too', () => {
    fc.assert(
        fc.property(town, places => {
            const frame = frameHolding(places, 0.005);
            const pinned = groupPins(places)(frame, 390).flatMap(pin => pin.places);

            expect(places.filter(place => !boxContains(frame, place))).toEqual([]);
            expect(pinned.sort((a, b) => a.id - b.id)).toEqual(places);
        }),
        {seed: 7},
    );
});

test('a pan or a zoom makes another view, and a nudge or a lowered panel does not', () => {
    const center = {lat: 40.7, lng: 180};
    const view = boxAround(center, 0.01, 0.02);

    expect(isSameView(view, boxAround({lat: 40.7002, lng: -179.9998}, 0.01, 0.02))).toBe(true);
    expect(isSameView(view, boxAround(center, 0.025, 0.02))).toBe(true);
    expect(isSameView(view, boxAround({lat: 40.704, lng: 180}, 0.01, 0.02))).toBe(false);
    expect(isSameView(view, boxAround(center, 0.005, 0.01))).toBe(false);
});
