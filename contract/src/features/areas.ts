import {object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {id, line, pageOf, paging} from '../fields';
import {
    boundingBox,
    boxAround,
    boxCenter,
    boxContains,
    boxWidth,
    metersBetween,
    type Box,
    type Point,
} from '../geometry';
import {nearestGridPoint, searchText, snapBoxOutward} from './places';

export const MAX_AREA_NAME_LENGTH = 80;

const AREA_GRID_DEGREES = 0.1;

export const areaNameField = () => line('The area’s name', MAX_AREA_NAME_LENGTH);

/** A city or metro area. */
export const areaSchema = object({
    id: id().required(),
    name: string().required(),
    bbox: boundingBox().required(),
    timeZone: string().required(),
});
export type Area = InferType<typeof areaSchema>;

/** The box in which to ask for nearby areas. It reveals a position only to about 10 km. */
export function nearbyAreasBox(position: Point): Box {
    const size = 2 * AREA_GRID_DEGREES;
    return snapBoxOutward(boxAround(nearestGridPoint(position, AREA_GRID_DEGREES), size, size), AREA_GRID_DEGREES);
}

/** The smallest area that holds the point. */
export function areaHolding<T extends {bbox: Box}>(areas: readonly T[], point: Point): T | undefined {
    const size = ({bbox}: T) => boxWidth(bbox) * (bbox[3] - bbox[1]);
    return areas.filter(({bbox}) => boxContains(bbox, point)).sort((a, b) => size(a) - size(b))[0];
}

/** The area that someone is in, or else the nearest. */
export function pickArea<T extends {bbox: Box}>(areas: readonly T[], position: Point): T | undefined {
    const meters = ({bbox}: T) => metersBetween(position, boxCenter(bbox));
    return areaHolding(areas, position) ?? [...areas].sort((a, b) => meters(a) - meters(b))[0];
}

export const areasEndpoints = {
    listAreas: {
        method: 'GET',
        path: '/areas',
        summary: 'Lists areas by name: all, those whose name holds `q`, or those that touch a box',
        access: 'signedIn',
        input: object({q: searchText(), bbox: boundingBox(), ...paging}),
        output: pageOf(areaSchema),
    },
} as const satisfies Record<string, Endpoint>;
