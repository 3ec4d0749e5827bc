import type {Point} from '@sevenish/contract';
import {find} from 'geo-tz/all';
import {IANAZone} from 'luxon';

/** The IANA zone of a point. One that is newer than this Node's zone data gives way to the longitude's own hour. */
export function timeZoneAt({lat, lng}: Point): string {
    const hoursWest = -Math.round(lng / 15);
    return (
        find(lat, lng).find(zone => IANAZone.create(zone).isValid) ?? `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`
    );
}
