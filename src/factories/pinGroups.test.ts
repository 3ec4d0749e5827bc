import {range} from 'es-toolkit';
import {groupPins} from './pinGroups';

test('5,000 places make no more than 400 pins, and each is in one', () => {
    const places = range(5000).map(index => ({
        lat: 40 + (index % 100) / 1000,
        lng: -74 + Math.floor(index / 100) / 500,
    }));
    const pins = groupPins(places)([-73.97, 40.03, -73.93, 40.07], 390);
    expect(pins.length).toBeLessThanOrEqual(400);
    expect(pins.flatMap(pin => pin.places)).toHaveLength(5000);
});
