import type {Settings} from '../settings';

export type Geocoder = object;

export function createGeocoder(_settings: Settings): Geocoder | undefined {
    return undefined;
}
