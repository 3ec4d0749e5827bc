import type {RequestListener} from 'node:http';
import {join} from 'node:path';
import express, {type Express, type RequestHandler} from 'express';
import type {FeatureCollection} from 'geojson';
import {ROOT} from '../folders';
import type {LocalPushRelay} from '../server/localPushRelay';
import {PREVIEW_PATH} from './api';

interface Parts {
    app: RequestListener;
    /** The bundles, and whatever else is served under the preview's path. */
    routes: RequestHandler[];
    push: LocalPushRelay;
    basemap: FeatureCollection;
}

const files = (folder: string) => express.static(join(ROOT, folder), {extensions: ['html']});

/** The server lets no page frame its own, but here the phone's browser sheet is a frame. */
const allowOwnFrames: RequestHandler = (request, response, next) => {
    if (request.headers['sec-fetch-dest'] === 'iframe') {
        const setHeader = response.setHeader.bind(response);
        response.setHeader = (name, value) =>
            setHeader(name, typeof value === 'string' ? value.replace(/(frame-ancestors) 'none'/, "$1 'self'") : value);
    }
    next();
};

/** Puts the preview on the real server's origin, so that the server needs no CORS. */
export function createFront({app, routes, push, basemap}: Parts): Express {
    const preview = express
        .Router()
        .use(routes)
        .use(files('dev/public'))
        .use('/leaflet', files('node_modules/leaflet/dist'))
        .use('/hls', files('node_modules/hls.js/dist'))
        .use('/icons', files('node_modules/@react-native-vector-icons/material-design-icons/fonts'))
        .get('/feeds/basemap', (_request, response) => response.json(basemap))
        .get('/feeds/pushes', (request, response) => response.json(push.collect(String(request.query.token))));
    return express()
        .disable('x-powered-by')
        .use(PREVIEW_PATH, preview)
        .use('/assets/assets', files('assets'))
        .get('/', (_request, response) => response.redirect(`${PREVIEW_PATH}/`))
        .use(allowOwnFrames, (request, response) => app(request, response));
}
