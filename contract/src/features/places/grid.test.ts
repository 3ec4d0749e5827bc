import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {anyBox, anyPoint, SEEDED} from '../../../../server/test/arbitraries';
import {boxCenter, boxContains} from '../../geometry';
import {nearbyAreasBox} from '../areas';
import {endsNearCenter, nearbySearchBox, nearestGridPoint, snapBoxOutward} from './grid';

const isOnGrid = edge => edge === Number((Math.round(edge * 400) / 400).toFixed(4));

test('two people in one grid cell ask for the same box', () => {
    assert.deepEqual(nearbySearchBox({lat: 40.7118, lng: -74.0059}), [-74.025, 40.6975, -73.985, 40.7275]);
    assert.deepEqual(nearbySearchBox({lat: 40.7133, lng: -74.0041}), [-74.025, 40.6975, -73.985, 40.7275]);
});

test('the boxes round a position hold it, and tell only its grid point', () => {
    const property = fc.property(anyPoint, position => {
        const box = nearbySearchBox(position);
        assert.deepEqual(box, nearbySearchBox(nearestGridPoint(position)));
        assert.ok(box.every(isOnGrid) && boxContains(box, position));
        assert.ok(boxContains(nearbyAreasBox(position), position));
        assert.ok(Math.abs(position.lat) > 89.9 || endsNearCenter(box, [position]));
    });
    fc.assert(property, {...SEEDED, numRuns: 1_000});
});

test('a snapped box is on the grid, holds the original, and snaps to itself', () => {
    const property = fc.property(anyBox, box => {
        const [west, south, east, north] = box;
        const snapped = snapBoxOutward(box);
        assert.ok(snapped.every(isOnGrid));
        assert.ok(
            [{lat: south, lng: west}, boxCenter(box), {lat: north, lng: east}].every(point =>
                boxContains(snapped, point),
            ),
        );
        assert.deepEqual(snapBoxOutward(snapped), snapped);
    });
    fc.assert(property, {...SEEDED, numRuns: 1_000});
    assert.deepEqual(snapBoxOutward([10.0011, 0, 10.001, 1]), [-180, 0, 180, 1]);
});
