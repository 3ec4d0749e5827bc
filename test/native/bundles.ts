import {groupBy, sumBy} from 'es-toolkit';
import assert from 'node:assert/strict';
import {checkBuiltIns} from './hermes';
import {assertNone} from './project';
import {buildReleaseBundle, type BundledModule, packageOf} from './releaseBundle';
import {runStartUp} from './startUp';

const BUDGET_KB = {bytecode: 7000, assets: 300, startUp: 1500};

const NOT_FOR_PHONES =
    /^(dev|test|bench|server)\/|\.test\.|node_modules\/(react-native-web|react-dom|leaflet|@sevenish\/server)\//;
const TEST_LOGIN = /[\w.+-]{1,64}@[\w.-]+\.test\b/g;

const LOADED_ON_FIRST_USE = [
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    'expo-clipboard',
    'expo-file-system',
    'linkifyjs',
    'react-native-app-auth',
    'react-native-calendar-events',
    'react-native-calendars',
    'react-native-compressor',
    'react-native-image-picker',
    'react-native-keyboard-controller',
    'react-native-maps',
    'react-native-share',
    'react-native-video',
];

const kilobytes = (bytes: number) => Math.round(bytes / 1000);
const sizeOf = (modules: BundledModule[]) => kilobytes(sumBy(modules, ({code}) => Buffer.byteLength(code)));

function describe(modules: BundledModule[]): string {
    const largest = Object.entries(groupBy(modules, packageOf))
        .map(([name, members]) => ({name, size: sizeOf(members)}))
        .sort((a, b) => b.size - a.size)
        .slice(0, 12);
    const shares = largest.map(({name, size}) => `${name} ${size}`).join(', ');
    return `${sizeOf(modules)} kB in ${modules.length} modules (${shares})`;
}

export async function checkBundle(platform: string, scratch: string): Promise<string[]> {
    const {code, modules, bytecodeBytes, assetBytes} = await buildReleaseBundle(platform, scratch);
    assertNone(
        modules.map(({path}) => path).filter(path => NOT_FOR_PHONES.test(path)),
        'Not for phones',
    );
    assertNone(code.match(TEST_LOGIN) ?? [], 'Test logins');

    const {loaded, globalNames} = runStartUp(code);
    checkBuiltIns(modules, globalNames);

    const atStartUp = modules.filter(({id}) => loaded.has(id));
    assert.ok(
        atStartUp.some(({path}) => path === 'src/launch.tsx'),
        'The bundle never launched the app',
    );
    assertNone(
        atStartUp.map(packageOf).filter(name => LOADED_ON_FIRST_USE.includes(name)),
        'Loaded at start-up instead of on first use',
    );

    const sizes = {bytecode: kilobytes(bytecodeBytes), assets: kilobytes(assetBytes), startUp: sizeOf(atStartUp)};
    const report = [
        Object.entries(sizes)
            .map(([part, size]) => `${part} ${size} of ${BUDGET_KB[part]} kB`)
            .join(', '),
        `All JavaScript: ${describe(modules)}`,
        `Loaded before the first screen: ${describe(atStartUp)}`,
    ];
    assert.ok(
        Object.entries(sizes).every(([part, size]) => size <= BUDGET_KB[part]),
        `Over budget: ${report.join('\n')}`,
    );
    return report;
}
