import {boxContains} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import express from 'express';

/** Answers as Photon's docs/api-v1.md says, if every address matches: `bbox` filters, and `lat` and `lon` only rank. */
export function pretendPhoton(addresses) {
    return express().get('/api', ({query: {bbox, lat = 0, lon = 0, limit}}, response) => {
        const found = addresses.filter(address => !bbox || boxContains(bbox.split(',').map(Number), address));
        const features = sortBy(found, [address => Math.hypot(address.lat - lat, address.lng - lon)])
            .slice(0, limit)
            .map(({lng: x, lat: y, ...properties}) => ({
                type: 'Feature',
                geometry: {type: 'Point', coordinates: [x, y]},
                properties,
            }));
        response.json({type: 'FeatureCollection', features});
    });
}
