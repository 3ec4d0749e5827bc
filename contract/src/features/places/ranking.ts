import {metersBetween, type Point} from '../../geometry';

export const MAX_FEATURED_SHIFT = 2;

/** Moves featured places up. None rises, and no other place falls, by more than MAX_FEATURED_SHIFT. */
export function promoteFeatured<T extends {featured: boolean}>(nearestFirst: readonly T[]): T[] {
    const ranked: {place: T; rank: number}[] = [];
    const givesWay = (position: number) => {
        const entry = ranked[position];
        return entry !== undefined && !entry.place.featured && position - entry.rank < MAX_FEATURED_SHIFT;
    };
    nearestFirst.forEach((place, rank) => {
        let position = rank;
        while (place.featured && rank - position < MAX_FEATURED_SHIFT && givesWay(position - 1)) {
            position -= 1;
        }
        ranked.splice(position, 0, {place, rank});
    });
    return ranked.map(({place}) => place);
}

/** Nearest first, ties by id, and then featured places promoted. */
export function rankPlaces<T extends Point & {id: string; featured: boolean}>(places: readonly T[], from: Point): T[] {
    const nearestFirst = places
        .map(place => ({place, meters: metersBetween(from, place)}))
        .sort((a, b) => a.meters - b.meters || (a.place.id < b.place.id ? -1 : 1));
    return promoteFeatured(nearestFirst.map(({place}) => place));
}
