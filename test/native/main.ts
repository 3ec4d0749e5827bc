// Checks all that can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inspect, parseArgs} from 'node:util';
import {checkAndroidProject} from './androidProject';
import {checkAndroidLinks, checkIosLinks} from './appLinks';
import {checkBundle} from './bundles';
import {checkIosProject} from './iosProject';
import {checkLibraries, checkPatches} from './libraries';
import {checkLicences} from './licences';
import {readJson} from './project';
import {RELEASE_CHECKS} from './release';
import {checkSyntax} from './syntax';
import {checkUnwanted} from './unwanted';

function checkVersion(): string[] {
    const {version} = readJson('package.json');
    assert.match(version, /^\d+\.\d+\.\d+\+[1-9]\d*$/, 'Both builds need a version like 1.2.3+45 in package.json');
    return [version];
}

const {values: options} = parseArgs({options: {release: {type: 'boolean'}}});
const scratch = mkdtempSync(join(tmpdir(), 'sevenish-native-'));

const checks = {
    ...(options.release && RELEASE_CHECKS),
    Version: checkVersion,
    Patches: checkPatches,
    'Copyleft and trackers': checkUnwanted,
    'Swift and Kotlin': checkSyntax,
    'iOS project': checkIosProject,
    'Android project': checkAndroidProject,
    'iOS links': () => checkIosLinks(scratch),
    'Android links': checkAndroidLinks,
    'iOS libraries': () => checkLibraries('ios', scratch),
    'Android libraries': () => checkLibraries('android', scratch),
    'iOS bundle': () => checkBundle('ios', scratch),
    'Android bundle': () => checkBundle('android', scratch),
    Licences: () => checkLicences(scratch),
};

for (const [name, check] of Object.entries(checks)) {
    try {
        console.log([`✔ ${name}`, ...(await check())].join('\n    '));
    } catch (error) {
        const reason =
            error instanceof assert.AssertionError && !error.generatedMessage ? error.message : inspect(error);
        console.error(`✖ ${name}\n${reason}`.replaceAll('\n', '\n    '));
        process.exitCode = 1;
    }
}
rmSync(scratch, {recursive: true});
