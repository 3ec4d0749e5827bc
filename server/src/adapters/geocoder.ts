import {boxCenter, latitude, longitude, parse, type Box, type Point} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {array, number, object, string} from 'yup';
import type {Settings} from '../platform/settings';

const TIMEOUT_MS = 1_500;

interface FoundAddress extends Point {
    address: string;
    /** The town or district, where known. */
    locality: string | null;
}

export interface Geocoder {
    /** Addresses near the box come first. Rejects when the service is down, slow or sends an invalid reply. */
    suggest(query: {q: string; bbox?: Box; limit: number}): Promise<FoundAddress[]>;
}

const photonReplySchema = object({
    features: array(
        object({
            geometry: object({coordinates: array(number().required()).required()}),
            properties: object({name: string(), housenumber: string(), street: string(), city: string()}),
        }),
    ).required(),
});
const pointSchema = object({lat: latitude().required(), lng: longitude().required()});

/** A self-hosted Photon. There is no default host, because what people type would go to a third party. */
export function createGeocoder({GEOCODER_URL}: Pick<Settings, 'GEOCODER_URL'>): Geocoder | undefined {
    if (!GEOCODER_URL) {
        return undefined;
    }
    return {
        async suggest({q, bbox, limit}) {
            const url = new URL('api', GEOCODER_URL.replace(/\/*$/, '/'));
            url.search = new URLSearchParams({q, limit: String(limit)}).toString();
            // Given the box itself, Photon would find nothing outside it.
            if (bbox) {
                const {lat, lng} = boxCenter(bbox);
                url.searchParams.set('lat', String(lat));
                url.searchParams.set('lon', String(lng));
            }
            const response = await fetch(url, {signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'error'});
            return parse(photonReplySchema, await response.json()).features.flatMap(({geometry, properties}) => {
                const {name, housenumber, street, city} = properties;
                const [lng, lat] = geometry.coordinates;
                const address = street ? compact([housenumber, street]).join(' ') : name;
                return address ? {address, locality: city ?? null, ...parse(pointSchema, {lat, lng})} : [];
            });
        },
    };
}
