import type {Area} from '@sevenish/contract';
import {onePage, type FakeRoutes} from './fakeServer';

/** The test phone stands in Brooklyn. */
export const AREAS: Area[] = [
    {
        id: '00000000-0000-4000-8000-0000000000a1',
        name: 'Austin',
        bbox: [-97.9, 30.1, -97.6, 30.5],
        timeZone: 'America/Chicago',
    },
    {
        id: '00000000-0000-4000-8000-0000000000a2',
        name: 'Brooklyn',
        bbox: [-74.05, 40.57, -73.83, 40.74],
        timeZone: 'America/New_York',
    },
];

export const areaRoutes: FakeRoutes = {
    listAreas: ({q = ''}) => onePage(AREAS.filter(({name}) => name.toLowerCase().includes(q.toLowerCase()))),
};
