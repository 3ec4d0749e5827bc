import {boxCenter, boxContains, EARTH_RADIUS_METERS, metersBetween, toRadians, type Box} from '@sevenish/contract';
import type {Quadtree, QuadtreeInternalNode, QuadtreeLeaf} from 'd3-quadtree';
import {clamp} from 'es-toolkit';
import TinyQueue from 'tinyqueue';
import {byPosition, follows, hitAt, type Hit, type Position} from '../order';
import type {IndexedPlace} from './IndexedPlace';

/** No point of a square that is one degree wide is further than this from its middle. */
const METERS_TO_CORNER = toRadians(Math.SQRT1_2) * EARTH_RADIUS_METERS;
const ROUNDING_METERS = 1;

/** A part of the tree that is still to be opened. No place in it is nearer than its `distance`. */
interface Square extends Position {
    quarters: QuadtreeInternalNode<IndexedPlace>;
    west: number;
    south: number;
    size: number;
}

function touches(box: Box, west: number, south: number, size: number): boolean {
    const reachesWest = west <= box[2];
    const reachesEast = west + size >= box[0];
    const sharesLongitudes = box[0] <= box[2] ? reachesWest && reachesEast : reachesWest || reachesEast;
    return sharesLongitudes && south <= box[3] && south + size >= box[1];
}

/** The places in a box that follow the cursor, from its centre outward. */
export function* nearestFirst(tree: Quadtree<IndexedPlace>, box: Box, after?: Position): Generator<Hit, undefined> {
    const center = boxCenter(box);
    const queue = new TinyQueue<Hit | Square>([], byPosition);

    function queuePlaces(first: QuadtreeLeaf<IndexedPlace> | undefined): void {
        for (let leaf = first; leaf && boxContains(box, leaf.data); leaf = leaf.next) {
            const hit = hitAt(center, leaf.data);
            if (follows(hit, after)) {
                queue.push(hit);
            }
        }
    }

    function queueNode(node: Square['quarters'][number], west: number, south: number, size: number): void {
        if (!Array.isArray(node)) {
            queuePlaces(node);
        } else if (touches(box, west, south, size)) {
            const toMiddle = metersBetween(center, {lat: clamp(south + size / 2, -90, 90), lng: west + size / 2});
            const toCorner = size * METERS_TO_CORNER + ROUNDING_METERS;
            if (!after || toMiddle + toCorner >= after.distance) {
                queue.push({distance: toMiddle - toCorner, id: '', quarters: node, west, south, size});
            }
        }
    }

    const [[left, bottom], [right]] = tree.extent()!;
    queueNode(tree.root(), left, bottom, right - left);
    for (let next = queue.pop(); next; next = queue.pop()) {
        if ('place' in next) {
            yield next;
        } else {
            const {quarters, west, south} = next;
            const half = next.size / 2;
            queueNode(quarters[0], west, south, half);
            queueNode(quarters[1], west + half, south, half);
            queueNode(quarters[2], west, south + half, half);
            queueNode(quarters[3], west + half, south + half, half);
        }
    }
}
