import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {ROOT} from '../folders';

async function ask<T>(command: string, platform: string): Promise<T> {
    const parameters = ['node_modules/expo/bin/autolinking', command, '--json', '--platform', platform];
    const {stdout} = await promisify(execFile)(process.execPath, parameters, {cwd: ROOT});
    return JSON.parse(stdout) as T;
}

/** The names of the packages whose native code CocoaPods or Gradle links. */
export async function listLinked(platform: 'ios' | 'android'): Promise<{libraries: string[]; expoModules: string[]}> {
    const {dependencies} = await ask<{dependencies: object}>('react-native-config', platform);
    const {modules} = await ask<{modules: {packageName: string}[]}>('resolve', platform === 'ios' ? 'apple' : platform);
    return {libraries: Object.keys(dependencies), expoModules: modules.map(({packageName}) => packageName)};
}
