import type {Point} from '@sevenish/contract';
import {find, setCache} from 'geo-tz/all';
import {LRUCache} from 'lru-cache';
import {IANAZone} from 'luxon';

// By default the library caches every border that it reads, so callers could fill the memory.
setCache({store: new LRUCache({max: 500})});

/** The IANA zone of a point. Falls back to an offset by longitude if this version of Node doesn't know the zone. */
export function timeZoneAt({lat, lng}: Point): string {
    const hoursWest = -Math.round(lng / 15);
    return (
        find(lat, lng).find(zone => IANAZone.create(zone).isValid) ?? `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`
    );
}
