import {mkdir} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import {escapeRegExp} from 'es-toolkit';
import {Router} from 'express';
import {runBuild, runMetro} from 'metro';
import {ROOT} from '../folders';

const PAGES = ['phone', 'panel'] as const;
const UNBUNDLED_FOLDERS = ['.git', '.dev', 'android', 'ios', 'media', 'test-results', 'playwright-report'];

const config = mergeConfig(getDefaultConfig(ROOT), {
    watchFolders: [ROOT],
    // Metro's default uses only one of two cores.
    maxWorkers: availableParallelism(),
    // A failed build is reported by whoever asked for it.
    reporter: {update: () => undefined},
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        useWatchman: false,
        // Each folder costs a file watcher, and the libraries' native sources are thousands of folders.
        blockList: [
            ...UNBUNDLED_FOLDERS.map(folder => new RegExp(`^${escapeRegExp(join(ROOT, folder))}(/|$)`)),
            /node_modules\/(@[^/]+\/)?[^/]+\/(android|ios|apple|windows|React|ReactAndroid|ReactCommon)(\/|$)/,
        ],
        resolveRequest: (context, name, platform) =>
            context.resolveRequest(
                {...context, preferNativePlatform: false},
                name === 'react-native' ? 'react-native-web' : name,
                platform,
            ),
    },
    serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
    // Named without their folder, so that every checkout shares Metro's cache.
    transformer: {
        assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
        asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    },
});

/** Gives the routes that serve phone.js and panel.js. Each request rebuilds what has changed. */
export async function startBundler(): Promise<Router> {
    const metro = await runMetro(config, {watch: true});
    const bundles = Router();
    for (const page of PAGES) {
        bundles.get(`/${page}.js`, (request, response, next) => {
            request.url = `/dev/${page}/main.bundle?platform=web&dev=false&minify=false`;
            metro.processRequest(request, response, next);
        });
    }
    return bundles;
}

/** Asks for each bundle, so that the first visitor doesn't wait. A failure is printed, since an edit can mend it. */
export async function warmBundles(previewUrl: string): Promise<void> {
    for (const page of PAGES) {
        const response = await fetch(`${previewUrl}/${page}.js`);
        const body = await response.text();
        if (!response.ok) {
            console.error(JSON.parse(body).message);
        }
    }
}

/** Writes phone.js into the folder. */
export async function buildPhoneBundle(folder: string): Promise<void> {
    await mkdir(folder, {recursive: true});
    await runBuild(config, {
        entry: 'dev/phone/main.tsx',
        platform: 'web',
        minify: false,
        bundleOut: join(folder, 'phone.js'),
    });
}
