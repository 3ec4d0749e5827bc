import {panelTops, stopAfterDrag} from './panelStops';

test.each([
    [400, 0, 'middle'],
    [250, 0, 'high'],
    [600, 0, 'low'],
    [370, -900, 'high'],
    [170, 900, 'middle'],
    [170, 3000, 'low'],
])('let go at %i with a speed of %i, the panel rests at %s', (top, velocity, stop) => {
    expect(stopAfterDrag(panelTops(760, 150, 54), top, velocity)).toBe(stop);
});

test('the panel never covers the search controls, however short the screen', () => {
    expect(panelTops(240, 200, 90)).toEqual({high: 200, middle: 200, low: 200});
});
