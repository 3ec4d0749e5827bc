import {ANDROID_PACKAGE, APP_PATHS} from '@sevenish/contract';
import {Router, type RequestHandler} from 'express';
import type {Context} from '../platform/context';

/** The first matching rule applies. Android's rules are in its manifest. */
export const IOS_PATH_RULES = [
    ...[APP_PATHS.place, APP_PATHS.guest].map(path => ({'/': `${path}/*/*`, exclude: true})),
    ...Object.values(APP_PATHS).map(path => ({'/': `${path}/*`})),
];

function sendJson(content: object): RequestHandler {
    return (_request, response) => response.setHeader('Cache-Control', 'public, max-age=3600').json(content);
}

/** The files by which a phone learns that this server's links belong to the app. */
export function associationRoutes({settings: {IOS_APP_ID, ANDROID_CERT_SHA256}}: Context): Router {
    const router = Router();
    if (IOS_APP_ID) {
        const details = [{appIDs: [IOS_APP_ID], components: IOS_PATH_RULES}];
        router.get('/.well-known/apple-app-site-association', sendJson({applinks: {details}}));
    }
    if (ANDROID_CERT_SHA256) {
        const target = {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(','),
        };
        const relation = ['delegate_permission/common.handle_all_urls'];
        router.get('/.well-known/assetlinks.json', sendJson([{relation, target}]));
    }
    return router;
}
