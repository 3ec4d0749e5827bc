import assert from 'node:assert/strict';
import {partition} from 'es-toolkit';
import {Linter} from 'eslint';
import {assertNone, readJson} from './project';
import {type BundledModule, packageOf} from './releaseBundle';

/** The lists below describe this release. They come from Hermes's release notes and Intl page, and core-js-compat. */
const HERMES_RELEASE = '250829098';

const membersOf = (owner: string, names: string) => names.split(' ').map(name => `${owner}.${name}`);

/** What Node or Chromium has, Hermes lacks, and neither React Native nor Expo adds. */
export const MISSING_BUILT_INS = [
    ...['AsyncDisposableStack', 'Atomics', 'DisposableStack', 'FinalizationRegistry', 'Float16Array', 'Iterator'],
    ...['SharedArrayBuffer', 'Temporal', 'WebAssembly'],
    ...['Array.fromAsync', 'Error.isError', 'Map.groupBy', 'Object.groupBy', 'RegExp.escape'],
    ...membersOf('Intl', 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter'),
    ...membersOf('Intl', 'supportedValuesOf'),
    ...membersOf('JSON', 'isRawJSON rawJSON'),
    ...membersOf('Math', 'f16round sumPrecise'),
    ...membersOf('Promise', 'try withResolvers'),
    ...membersOf('Uint8Array', 'fromBase64 fromHex'),
    ...membersOf('Array.prototype', 'toSorted'),
    ...membersOf('ArrayBuffer.prototype', 'transfer transferToFixedLength'),
    ...membersOf('Map.prototype', 'getOrInsert getOrInsertComputed'),
    ...membersOf('Set.prototype', 'difference intersection symmetricDifference union'),
    ...membersOf('Set.prototype', 'isDisjointFrom isSubsetOf isSupersetOf'),
    ...membersOf('String.prototype', 'isWellFormed toWellFormed'),
    ...membersOf('Uint8Array.prototype', 'setFromBase64 setFromHex toBase64 toHex'),
];

/** Uses in libraries that are safe. Read the library's code before adding one. */
const SAFE_USES: Record<string, string[]> = {
    // It tests for these first.
    '@exodus/bytes': ['Uint8Array.fromBase64', 'Uint8Array.prototype.toBase64'],
    luxon: [
        // It tests for the first two. Only Duration's toHuman, which the app doesn't call, needs the third.
        ...membersOf('Intl', 'Locale RelativeTimeFormat ListFormat'),
        // These are Interval's own methods.
        ...membersOf('Set.prototype', 'intersection union'),
    ],
};

/** A bundle has no types, so a method is known by its name alone. */
function selectorOf(builtIn: string): string {
    const [owner, member, method] = builtIn.split('.');
    if (method) {
        return `CallExpression[callee.property.name="${method}"]`;
    }
    return member
        ? `MemberExpression[object.name="${owner}"][property.name="${member}"]`
        : `NewExpression[callee.name="${owner}"], MemberExpression[object.name="${owner}"]`;
}

const ITERATOR_HELPER =
    'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
    ':matches([object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0],' +
    ' [object.callee.property.name="matchAll"])';

const FORBIDDEN = [
    ...MISSING_BUILT_INS.map(builtIn => ({selector: selectorOf(builtIn), message: builtIn})),
    {selector: ITERATOR_HELPER, message: 'an iterator helper'},
];

const ownText = (builtIn: string) => builtIn.replace(/^\w+\.prototype/, '');

/** Parsing every library would take half a minute, so only modules that hold one of these are parsed. */
const TELLTALES = [...MISSING_BUILT_INS.map(ownText), '.entries()', '.keys()', '.values()', '.matchAll('];

/** Fails if a module uses a missing built-in, or if one of ours names a global that the phone doesn't have. */
export function checkBuiltIns(modules: BundledModule[], globalNames: string[]): void {
    const {version} = readJson('node_modules/hermes-compiler/package.json');
    assert.ok(version.startsWith(HERMES_RELEASE), `Update the list of missing built-ins for Hermes ${version}`);

    const globals = Object.fromEntries(globalNames.map(name => [name, true]));
    const usesIn = (group: BundledModule[], rules: Linter.RulesRecord) => {
        const moduleAtLine = group.flatMap(module => module.code.split('\n').map(() => module));
        return new Linter()
            .verify(group.map(({code}) => code).join('\n'), {languageOptions: {sourceType: 'script', globals}, rules})
            .filter(({line, message}) => !SAFE_USES[packageOf(moduleAtLine[line - 1])]?.includes(message))
            .map(({line, message}) => `${moduleAtLine[line - 1].path} (${message})`);
    };
    const [libraries, ours] = partition(modules, ({path}) => path.includes('node_modules/'));
    const suspects = libraries.filter(({code}) => TELLTALES.some(text => code.includes(text)));
    const rules: Linter.RulesRecord = {'no-restricted-syntax': ['error', ...FORBIDDEN]};
    assertNone([...usesIn(ours, {...rules, 'no-undef': 'error'}), ...usesIn(suspects, rules)], 'Missing in Hermes');
}
