import {difference} from 'es-toolkit';
import {globSync} from 'glob';
import {join} from 'node:path';
import {listLinked} from '../../dev/licences/autolinking';
import {assertNone, PATCHES, readJson, run, runNode} from './project';

/** Runs the autolinking and the code generator that CocoaPods and Gradle run. */
export async function checkLibraries(platform: 'ios' | 'android', scratch: string): Promise<string[]> {
    const buildFiles = platform === 'ios' ? '{.,ios}/*.podspec' : 'android/build.gradle{,.kts}';
    const withNativeCode = Object.keys(readJson('package.json').dependencies).filter(
        name => globSync(`node_modules/${name}/${buildFiles}`).length > 0,
    );
    const {libraries, expoModules} = await listLinked(platform);
    const linked = ['react-native', ...libraries, ...expoModules];
    assertNone(difference(withNativeCode, linked), 'Not linked');

    const output = join(scratch, `codegen-${platform}`);
    await runNode(
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '-p',
        '.',
        '-t',
        platform,
        '-o',
        output,
    );
    const specs = libraries
        .flatMap(name => readJson(`node_modules/${name}/package.json`).codegenConfig ?? [])
        .filter(({includesGeneratedCode}) => !includesGeneratedCode)
        .flatMap(config => config.libraries ?? config)
        .map(({name}) => name);
    assertNone(
        specs.filter(spec => globSync(`${output}/**/${spec}*`).length === 0),
        'No code was generated for',
    );
    return [`${withNativeCode.length} libraries linked, code generated for ${specs.length}`];
}

export async function checkPatches(): Promise<string[]> {
    // A patch can be undone only if it has been applied.
    await run('git', 'apply', '--reverse', '--check', ...PATCHES).catch(cause => {
        throw new Error('A patch is not applied. Run `npx patch-package`.', {cause});
    });
    return PATCHES;
}
