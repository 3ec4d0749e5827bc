import {
    boxAround,
    EARTH_RADIUS_METERS,
    MAX_AREA_NAME_LENGTH,
    metersBetween,
    textLength,
    toRadians,
    type Point,
} from '@sevenish/contract';
import {groupBy, minBy} from 'es-toolkit';
import {nameKey} from '../../../platform/text/foldName';
import {boxRound, outline, TOWN_METERS, type Neighbourhood} from '../../areas';
import type {SourceRecord, Tags} from '../sourceRecord';
import {isOnEarth} from './positions';
import {tidy} from './tidy';

export const NEIGHBOURHOOD_TAGS = ['addr:suburb', 'addr:quarter', 'addr:neighbourhood'];

// OpenStreetMap mostly has only a point for each, so this is how far each kind is taken to reach.
const REACH_METERS = new Map([
    ['suburb', 2_000],
    ['quarter', 1_500],
    ['neighbourhood', 1_200],
]);
export const NEIGHBOURHOOD_KINDS = [...REACH_METERS.keys()];

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_METERS);
const BAND_DEGREES = Math.max(...REACH_METERS.values()) / METERS_PER_DEGREE;
const MARGIN_DEGREES = 0.001;

/** The middle of a suburb, quarter or neighbourhood. */
export interface NeighbourhoodPoint extends Point {
    name: string;
    reachMeters: number;
}

type Located = Point & {neighbourhood?: string | null};

function readName(text?: string): string | null {
    const name = text && tidy(text);
    return name && textLength(name) <= MAX_AREA_NAME_LENGTH ? name : null;
}

export function readNeighbourhood(tags: Tags): string | null {
    return readName(NEIGHBOURHOOD_TAGS.map(key => tags[key]).find(Boolean));
}

export function readNeighbourhoodPoint({tags, position}: SourceRecord): NeighbourhoodPoint | undefined {
    const reachMeters = REACH_METERS.get(tags.place ?? '');
    const name = reachMeters && readName(tags.name);
    return name && isOnEarth(position) ? {...position!, name, reachMeters} : undefined;
}

/** Gives each place whose address names no neighbourhood the nearest one that reaches it. */
export function assignNeighbourhoods(places: Located[], points: NeighbourhoodPoint[]): void {
    const bandOf = ({lat}: Point) => Math.floor(lat / BAND_DEGREES);
    const bands = groupBy(points, bandOf);
    for (const place of points.length > 0 ? places.filter(({neighbourhood}) => !neighbourhood) : []) {
        const reaching = [-1, 0, 1]
            .flatMap(step => bands[bandOf(place) + step] ?? [])
            .filter(point => metersBetween(point, place) <= point.reachMeters);
        place.neighbourhood = minBy(reaching, point => metersBetween(point, place))?.name ?? place.neighbourhood;
    }
}

/** The inner half of a neighbourhood's reach, which belongs to it even where there are no places. */
function heartOf(point: NeighbourhoodPoint): Located[] {
    const height = point.reachMeters / METERS_PER_DEGREE;
    const box = boxAround(point, height, height / Math.cos(toRadians(point.lat)));
    return outline(box).map(corner => ({...corner, neighbourhood: point.name}));
}

/** Each neighbourhood that a point or a place names, with the box around its middle and its places. */
export function outlineNeighbourhoods(places: Located[], points: NeighbourhoodPoint[]): Neighbourhood[] {
    const namesakes = new Map<string, Located[][]>();
    for (const mark of [...points.flatMap(heartOf), ...places.filter(place => place.neighbourhood)]) {
        const key = nameKey(mark.neighbourhood!);
        const groups = namesakes.get(key) ?? [];
        const group = groups.find(([first]) => metersBetween(first!, mark) < TOWN_METERS);
        group?.push(mark);
        namesakes.set(key, group ? groups : [...groups, [mark]]);
    }
    return [...namesakes.values()]
        .flat()
        .map(marks => ({name: marks[0]!.neighbourhood!, bbox: boxRound(marks, MARGIN_DEGREES)}));
}
