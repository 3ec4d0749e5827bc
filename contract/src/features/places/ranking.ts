import {metersBetween, type Point} from '../../geometry';

export const MAX_FEATURED_SHIFT = 2;

export const SORT_LABELS = {distance: 'Nearest', rating: 'Best rated'} as const;
export type Sort = keyof typeof SORT_LABELS;
export const SORTS = Object.keys(SORT_LABELS) as Sort[];

const ASSUMED_RATINGS = {count: 5, stars: 3.5};

interface Rated {
    ratingAvg: number;
    ratingCount: number;
}

/** The average with a few middling ratings added, so that one five doesn't beat forty at 4.7. Unrated is 0. */
export function ratingScore({ratingAvg, ratingCount}: Rated): number {
    const {count, stars} = ASSUMED_RATINGS;
    return ratingCount && (ratingAvg * ratingCount + stars * count) / (ratingCount + count);
}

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

/** By distance: ties go by id, and featured places are promoted. By rating: ties go to the nearer place. */
export function rankPlaces<T extends Point & Rated & {id: string; featured: boolean}>(
    places: readonly T[],
    from: Point,
    sort: Sort = 'distance',
): T[] {
    const ordered = places
        .map(place => ({place, score: sort === 'rating' ? ratingScore(place) : 0, meters: metersBetween(from, place)}))
        .sort((a, b) => b.score - a.score || a.meters - b.meters || (a.place.id < b.place.id ? -1 : 1))
        .map(({place}) => place);
    return sort === 'rating' ? ordered : promoteFeatured(ordered);
}
