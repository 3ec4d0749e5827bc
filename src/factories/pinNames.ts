import {boxWidth, toRadians, wrapLongitude, boxCenter, type Box, type Point} from '@sevenish/contract';
import {minBy, sumBy} from 'es-toolkit';

export const PIN = {disc: 30, gap: 4, fontSize: 13, nameHeight: 18, longestName: 128, dot: 10} as const;

/** The room that a pin has for its name. */
export interface PinName {
    side: 'right' | 'left';
    width: number;
}

/** A rectangle on the screen, in points, positioned by its centre. */
export interface Patch {
    x: number;
    y: number;
    width: number;
    height: number;
}

const SQUARE_POINTS_PER_NAME = 16_000;
const POSITION_DOT = 24;
/** The locate button and the credit, at the bottom right. */
const CORNER = {width: 108, height: 72};

/** In ems, a little generously. A marker is laid out before any text can be measured. */
const LETTER_WIDTHS: [RegExp, number][] = [
    [/[\sijlI.,'’!]/, 0.3],
    [/[frt]/, 0.42],
    [/[mwMW@]/, 0.95],
    [/[\p{Lu}\d&+]/u, 0.72],
    [/[\0-\u0fff]/, 0.59],
];

function widthOf(text: string): number {
    const ems = sumBy([...text], letter => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 1.05);
    return Math.min(PIN.longestName, Math.ceil((ems + 0.4) * PIN.fontSize));
}

export function overlap(one: Patch, other: Patch): boolean {
    return (
        2 * Math.abs(one.x - other.x) < one.width + other.width &&
        2 * Math.abs(one.y - other.y) < one.height + other.height
    );
}

/** Where a square around a point is drawn on a Mercator map that shows `view` across `width` points. */
export function projection(view: Box, width: number) {
    const northing = (lat: number) => Math.asinh(Math.tan(toRadians(lat)));
    const scale = width / toRadians(boxWidth(view));
    return ({lat, lng}: Point, side: number): Patch => ({
        x: width / 2 + scale * toRadians(wrapLongitude(lng - boxCenter(view).lng)),
        y: scale * (northing(view[3]) - northing(lat)),
        width: side,
        height: side,
    });
}

interface Layout<T> {
    view: Box;
    width: number;
    /** No name covers the person's own dot. */
    position?: Point;
    textOf(pin: T): string;
}

/** Names the first pins that have room in view. The others are dots, except those that a name would cover. */
export function namePins<T extends Point>(
    bestFirst: readonly T[],
    {view, width, position, textOf}: Layout<NoInfer<T>>,
): {pin: T; name?: PinName}[] {
    const squareAt = projection(view, width);
    const height = squareAt({lat: view[1], lng: view[0]}, 0).y;
    const isInView = (patch: Patch) =>
        2 * Math.abs(patch.x - width / 2) + patch.width <= width &&
        2 * Math.abs(patch.y - height / 2) + patch.height <= height;
    const dots = bestFirst.map(pin => squareAt(pin, PIN.dot));
    const corner = {x: width - CORNER.width / 2, y: height - CORNER.height / 2, ...CORNER};
    const keptClear = position ? [corner, squareAt(position, POSITION_DOT)] : [corner];
    const taken: Patch[] = [];
    const isFree = (patch: Patch) => !taken.some(other => overlap(patch, other));
    const names = new Map<T, PinName>();

    for (const pin of bestFirst) {
        const disc = squareAt(pin, PIN.disc + PIN.gap);
        if (names.size * SQUARE_POINTS_PER_NAME >= width * height || !isInView(disc) || !isFree(disc)) {
            continue;
        }
        const size = {y: disc.y, width: widthOf(textOf(pin)), height: PIN.nameHeight};
        const reach = PIN.disc / 2 + PIN.gap + size.width / 2;
        const sides = [
            {side: 'right' as const, x: disc.x + reach, ...size},
            {side: 'left' as const, x: disc.x - reach, ...size},
        ].filter(patch => isInView(patch) && isFree(patch) && !keptClear.some(other => overlap(patch, other)));
        const best = minBy(sides, patch => dots.filter(dot => overlap(patch, dot)).length);
        if (best) {
            taken.push(disc, best);
            names.set(pin, {side: best.side, width: best.width});
        }
    }
    return bestFirst
        .filter((pin, index) => names.has(pin) || isFree(dots[index]!))
        .map(pin => ({pin, name: names.get(pin)}));
}
