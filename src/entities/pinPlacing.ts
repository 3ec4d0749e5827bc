import {boxAround, boxCenter, metersBetween, type AddressSuggestion, type Box, type Point} from '@sevenish/contract';

/** Where the map opens, and the pin's position, if any, until the map is moved. */
export interface PinStart {
    box: Box;
    position?: Point;
}

const VIEW_DEGREES = {address: 0.002, street: 0.003, area: 0.03};
// Zoomed out further than this, a pin is too imprecise to mark one door.
const WIDEST_VIEW_DEGREES = 1;
// A map settles within a point or two of where it was sent: about a hundredth of its height.
const SLACK_METERS_PER_DEGREE = 1_100;

export function pinStartAt({kind, lat, lng}: AddressSuggestion): PinStart {
    const box = boxAround({lat, lng}, VIEW_DEGREES[kind], VIEW_DEGREES[kind]);
    return kind === 'area' ? {box} : {box, position: {lat, lng}};
}

/** Where the pin stands once the map has come to rest on `view`. */
export function pinPosition(start: PinStart, view: Box): Point | undefined {
    const height = view[3] - view[1];
    const moved = metersBetween(boxCenter(start.box), boxCenter(view)) > height * SLACK_METERS_PER_DEGREE;
    if (height > WIDEST_VIEW_DEGREES) {
        return undefined;
    }
    return moved ? boxCenter(view) : start.position;
}
