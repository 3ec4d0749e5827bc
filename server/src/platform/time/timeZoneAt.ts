import type {Point} from '@sevenish/contract';
import {find, setCache} from 'geo-tz/all';
import {LRUCache} from 'lru-cache';
import {IANAZone} from 'luxon';

// Left alone, the library keeps every border that it has read, and callers choose the points.
setCache({store: new LRUCache({max: 500})});

/** The IANA zone of a point. One that is newer than this Node's zone data gives way to the longitude's own hour. */
export function timeZoneAt({lat, lng}: Point): string {
    const hoursWest = -Math.round(lng / 15);
    return (
        find(lat, lng).find(zone => IANAZone.create(zone).isValid) ?? `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`
    );
}
