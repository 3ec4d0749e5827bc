import {boxAround, boxCenter, boxWidth, type Box, type Point} from '@sevenish/contract';
import Supercluster from 'supercluster';

/** One pin: a place, or several that are too close together to draw apart. */
export interface PinGroup<T> extends Point {
    places: T[];
}

const TILE_POINTS = 256;
const GROUPING = {extent: TILE_POINTS, radius: 16, maxZoom: 22};
/** Pins just outside the view are drawn too, so they are ready when the map pans. */
const VIEWS_DRAWN = 3;
/** Each marker is a native view. Past this many, pins are grouped more coarsely. */
const MOST_PINS = 400;

/** Gives the pins for a view that is drawn `width` points wide. */
export function groupPins<T extends Point>(places: readonly T[]): (view: Box, width: number) => PinGroup<T>[] {
    const index = new Supercluster<{place: T}, object>(GROUPING).load(
        places.map(place => ({
            type: 'Feature',
            properties: {place},
            geometry: {type: 'Point', coordinates: [place.lng, place.lat]},
        })),
    );
    const members = (clusterId: number) => index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.place);

    return (view, width) => {
        const zoom = Math.round(Math.log2((360 * width) / (TILE_POINTS * boxWidth(view))));
        const drawn = boxAround(boxCenter(view), VIEWS_DRAWN * (view[3] - view[1]), VIEWS_DRAWN * boxWidth(view));
        let clusters = index.getClusters(drawn, zoom);
        for (let coarser = zoom - 1; clusters.length > MOST_PINS && coarser >= 0; coarser -= 1) {
            clusters = index.getClusters(drawn, coarser);
        }
        return clusters.map(({geometry, properties}) => {
            const [lng, lat] = geometry.coordinates as [number, number];
            return {lat, lng, places: 'cluster' in properties ? members(properties.cluster_id) : [properties.place]};
        });
    };
}
