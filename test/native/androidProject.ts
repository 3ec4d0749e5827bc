import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, dirname, parse} from 'node:path';
import {ANDROID_PACKAGE, LINK_SCHEME, SIGN_IN} from '@sevenish/contract';
import {difference, uniq} from 'es-toolkit';
import {globSync} from 'glob';
import {APP_ID, assertNone, readText, readXml} from './project';

const SOURCES = 'android/app/src/main';
const MANIFEST = `${SOURCES}/AndroidManifest.xml`;
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml';

const PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'READ_CALENDAR',
    'WRITE_CALENDAR',
];

function resourcesDefinedBy(path: string): string[] {
    const [kind] = basename(dirname(path)).split('-');
    if (kind !== 'values') {
        return [`@${kind}/${parse(path).name}`];
    }
    return Object.entries<any[]>(readXml(path).resources[0]).flatMap(([valueKind, values]) =>
        values.map(({name}) => `@${valueKind}/${name}`),
    );
}

function checkResources(): void {
    const xmlFiles = globSync(`${SOURCES}/**/*.xml`);
    xmlFiles.forEach(readXml);
    const used = xmlFiles.flatMap(path => readText(path).match(/(?<=[">])@\w+\/\w+/g) ?? []);
    const defined = globSync(`${SOURCES}/res/*/*`).flatMap(resourcesDefinedBy);
    const isFromAppCompat = (resource: string) => resource.includes('/abc_');
    assertNone(
        difference(used, defined).filter(resource => !isFromAppCompat(resource)),
        'Resources named but missing',
    );
}

function mergedPermissions(): string[] {
    const requests = [MANIFEST, ...globSync(LIBRARY_MANIFESTS)].flatMap(
        path => readXml(path).manifest[0]['uses-permission'] ?? [],
    );
    const namesOf = (list: any[]) => list.map(({name}) => name.replace('android.permission.', ''));
    return difference(uniq(namesOf(requests)), namesOf(requests.filter(({node}) => node === 'remove'))).sort();
}

export function checkAndroidProject(): string[] {
    checkResources();

    const [application] = readXml(MANIFEST).manifest[0].application;
    assertNone(
        [application, ...application.activity]
            .map(({name}) => `${SOURCES}/java/${(APP_ID + name).replaceAll('.', '/')}.kt`)
            .filter(path => !existsSync(path)),
        'Classes named but missing',
    );
    const filters = application.activity.flatMap(activity => activity['intent-filter']);
    assert.deepEqual(
        filters.flatMap(({data = []}) => data).flatMap(({scheme}) => scheme ?? []),
        [LINK_SCHEME, 'https'],
    );
    assert.match(application.usesCleartextTraffic, /^\$\{\w+\}$/, 'Only a debug build may allow plain HTTP');

    const gradle = readText('android/app/build.gradle');
    assertNone(
        [`applicationId "${ANDROID_PACKAGE}"`, `appAuthRedirectScheme: "${SIGN_IN.redirectUri.split(':')[0]}"`].filter(
            line => !gradle.includes(line),
        ),
        'Missing from build.gradle',
    );
    assertNone(
        ['android/settings.gradle', 'android/app/build.gradle'].flatMap(script =>
            (readText(script).match(/(?<=")\.\.\/[^"]+/g) ?? []).filter(
                path => !existsSync(`${dirname(script)}/${path}`),
            ),
        ),
        'Named by Gradle but missing',
    );

    assert.deepEqual(mergedPermissions(), PERMISSIONS);
    return [`Asks for: ${PERMISSIONS.join(', ')}`];
}
