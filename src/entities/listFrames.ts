import {metersBetween, nearbySearchBox, nearestGridPoint, type Box, type Point} from '@sevenish/contract';
import {minBy} from 'es-toolkit';
import {frameHolding} from './mapFrames';

const ONE_TOWN_METERS = 15_000;
const NEIGHBOURHOOD_DEGREES = 0.01;

/** A list may span the world, so its map opens on one town: the nearest, or else that of its first place. */
export function frameOfList(pins: readonly Point[], position: Point | undefined): Box {
    const from = position ? nearestGridPoint(position) : pins[0]!;
    const nearest = minBy(pins, pin => metersBetween(from, pin))!;
    const inTown = pins.filter(pin => metersBetween(nearest, pin) <= ONE_TOWN_METERS);
    return frameHolding(inTown, NEIGHBOURHOOD_DEGREES);
}

export const frameNear = (position: Point): Box => nearbySearchBox(position, NEIGHBOURHOOD_DEGREES);
