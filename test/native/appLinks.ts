import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {cpSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {ACCOUNT_PAGES, browserPathOf, parseLink, placePagePath} from '@sevenish/contract';
import {parse} from 'plist';
import {randomToken} from '../../server/src/platform/crypto/secrets';
import {CONSOLE_PATH, guestPath, invitePath} from '../../server/src/platform/http/addresses';
import {IOS_PATH_RULES} from '../../server/src/web/associationRoutes';
import {assertNone, readText, readXml} from './project';

const [id, token] = [randomUUID(), randomToken()];
const FOR_THE_APP = [
    placePagePath(id),
    invitePath('K7M2QX9P'),
    guestPath(token),
    guestPath(token + token),
    `/open/plan/${id}`,
    '/open/people',
];
const FOR_THE_BROWSER = [
    ...['/', '/oidc/auth', CONSOLE_PATH, `/member/${token}`, `/unsubscribe/${token}`, `/photos/${id}/full.jpg`],
    ...Object.values(ACCOUNT_PAGES),
    ...['plan.ics', 'suggest', 'safety'].map(page => `${guestPath(token)}/${page}`),
    browserPathOf('place', id),
    browserPathOf('guest', token),
    browserPathOf('guest', token + token),
];

function checkClaims(claims: (path: string) => boolean): void {
    assert.deepEqual([...FOR_THE_APP, ...FOR_THE_BROWSER].filter(claims), FOR_THE_APP);
    assertNone(
        FOR_THE_APP.filter(path => !parseLink(`https://eat.test${path}`, 'https://eat.test')),
        'Claimed but not handled',
    );
}

export function checkAndroidLinks(): string[] {
    const [{activity}] = readXml('android/app/src/main/AndroidManifest.xml').manifest[0].application;
    const {data} = activity.flatMap(each => each['intent-filter']).find(({autoVerify}) => autoVerify === 'true');
    assert.deepEqual(data.slice(0, 2), [{scheme: 'https'}, {host: '${serverHost}'}]);
    assert.match(readText('android/app/build.gradle'), /def serverHost = .*"SERVER_URL"[^]*serverHost: serverHost,/);
    checkClaims(path =>
        data
            .slice(2)
            .some(({pathPrefix, pathPattern}) => new RegExp(`^${pathPattern ?? `${pathPrefix}.*`}$`).test(path)),
    );
    return [];
}

/** Runs the build phase on a copy, as Xcode would, with one SERVER_URL after another. */
function checkServerSettings(scratch: string): void {
    const SRCROOT = join(scratch, 'links/ios');
    cpSync('ios/server-settings.js', join(SRCROOT, 'server-settings.js'));
    writeFileSync(join(SRCROOT, 'Server.xcconfig'), '');
    const env = {PATH: process.env.PATH, SRCROOT, NODE_BINARY: process.execPath};
    const build = () => spawnSync('ios/check-server-settings.sh', {env}).status;
    for (const [address, settings] of Object.entries({
        '"https://Eat.example.com/"': [
            'SERVER_HOST = eat.example.com',
            'CODE_SIGN_ENTITLEMENTS = Sevenish/Sevenish.entitlements',
        ],
        'http://localhost:3000': [],
    })) {
        writeFileSync(join(SRCROOT, '../.env'), `SERVER_URL=${address}\n`);
        assert.deepEqual([build(), build()], [1, 0], 'A new SERVER_URL stops one build');
        assert.deepEqual(readText(join(SRCROOT, 'Server.xcconfig')).trim().split('\n').slice(1), settings);
    }
}

export function checkIosLinks(scratch: string): string[] {
    checkServerSettings(scratch);
    const entitlements = parse(readText('ios/Sevenish/Sevenish.entitlements'));
    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], ['applinks:$(SERVER_HOST)']);
    const project = readText('ios/Sevenish.xcodeproj/project.pbxproj');
    assert.equal(project.match(/baseConfigurationReference = \w+ \/\* Server\.xcconfig/g)?.length, 2);
    assert.match(project, /\$SRCROOT\/check-server-settings\.sh/);
    assert.match(readText('ios/Sevenish/SceneDelegate.swift'), /options\.userActivities[^]*continue userActivity/);
    checkClaims(path => {
        const rule = IOS_PATH_RULES.find(each => new RegExp(`^${each['/'].replaceAll('*', '.*')}$`).test(path));
        return rule !== undefined && !('exclude' in rule);
    });
    return [];
}
