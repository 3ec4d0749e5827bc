import type {PlaceCard} from '@sevenish/contract';
import type {FakeRoutes} from './fakeServer';

/** A name matches the places that have exactly that name, among those of the area. */
export const matchRoutes = (byArea: Record<string, PlaceCard[]>): FakeRoutes => ({
    matchPlaces: ({area, items}) => ({
        items: items.map(({name}) => {
            const places = (byArea[area] ?? []).filter(place => place.name === name);
            return {match: ['none', 'sure'][places.length] ?? 'choose', places};
        }),
    }),
});
