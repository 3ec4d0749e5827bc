import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';

const {rules} = await new ESLint().calculateConfigForFile('server/src/main.ts');
const [severity, options] = rules['import/no-cycle'];
// That rule's short cut reads the files on disk, and not the text that is given here.
const eslint = new ESLint({overrideConfig: {rules: {'import/no-cycle': [severity, {...options, disableScc: true}]}}});

async function brokenRules(file, code) {
    const [{messages}] = await eslint.lintText(`${code}\n`, {filePath: `server/src/${file}`});
    return messages.map(({ruleId}) => ruleId);
}

const importing = (name, path) => `import {${name}} from '${path}';\nexport default ${name};`;
const PATHS = ['import/no-restricted-paths'];

for (const [what, file, code, expected] of [
    ['a feature imports a row above', 'features/ratings/index.ts', importing('lockPlaces', '../places'), []],
    [
        'a feature goes past an index',
        'features/ratings/index.ts',
        importing('lockPlaces', '../places/lockQueries'),
        PATHS,
    ],
    ['a feature imports its own row', 'features/ratings/index.ts', importing('photos', '../photos'), PATHS],
    ['a feature imports a row below', 'features/ratings/index.ts', importing('plans', '../plans'), PATHS],
    ['a feature imports the console', 'features/matches/index.ts', importing('consoleFeature', '../../console'), PATHS],
    ['the platform imports a feature', 'platform/builtIns.ts', importing('accounts', '../features/accounts'), PATHS],
    [
        'the console goes past an index',
        'console/index.ts',
        importing('lockPlaces', '../features/places/lockQueries'),
        PATHS,
    ],
    ['two files import each other', 'features/ratings/routes.ts', importing('ratings', '.'), ['import/no-cycle']],
    [
        'the console holds a query',
        'console/index.ts',
        "export default context => context.db('users');",
        ['no-restricted-syntax'],
    ],
    [
        'a feature writes its own table',
        'features/chat/index.ts',
        "export default trx => trx('conversations').where({}).delete();",
        [],
    ],
    [
        'a feature writes another’s table',
        'features/friends/index.ts',
        "export default trx => trx('conversations').where({}).delete();",
        ['sevenish/own-tables-only'],
    ],
]) {
    test(`lint ${expected.length > 0 ? 'fails' : 'passes'} when ${what}`, async () => {
        assert.deepEqual(await brokenRules(file, code), expected);
    });
}
