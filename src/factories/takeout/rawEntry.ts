import type {Point} from '@sevenish/contract';

/** A saved place as its source has it. */
export interface RawEntry {
    /** Empty when the source names no business. */
    name: string;
    address?: string;
    note?: string;
    position?: Point;
    link?: string;
    /** The source says that this is a business rather than an address. */
    isBusiness?: boolean;
    placeId?: string;
}

const degrees = (value: unknown) => Number(String(value).replace(/^'/, '').replace(',', '.') || NaN);

/** Google writes 0,0 where it has no position. */
export function positionOf(latitude: unknown, longitude: unknown): Point | undefined {
    const [lat, lng] = [degrees(latitude), degrees(longitude)];
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng) ? {lat, lng} : undefined;
}
