import type {PlaceCard} from './place';

/** Open data whose licence requires credit, each with the card field that marks its use. */
export const DATA_CREDITS = [
    {
        flag: 'fromOsm',
        name: 'OpenStreetMap',
        authors: 'OpenStreetMap contributors',
        licence: 'ODbL',
        address: 'https://www.openstreetmap.org/copyright',
    },
    {
        flag: 'fromOverture',
        name: 'Overture Maps',
        authors: 'Overture Maps Foundation',
        licence: 'CDLA Permissive 2.0',
        address: 'https://docs.overturemaps.org/attribution/',
    },
] as const;

type DataCredit = (typeof DATA_CREDITS)[number];
export type Credited = Pick<PlaceCard, DataCredit['flag']>;

export function creditsFor(places: readonly Credited[]): DataCredit[] {
    return DATA_CREDITS.filter(({flag}) => places.some(place => place[flag]));
}
