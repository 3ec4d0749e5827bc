import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {describeApi, OPENAPI_FILE} from '../../dev/openapi/describeApi';

test('doc/openapi.json describes today’s contract', async () => {
    const published = JSON.stringify(JSON.parse(await readFile(OPENAPI_FILE, 'utf8')));
    assert.ok(published === JSON.stringify(describeApi()), 'It is out of date. Run `npm run openapi`.');
});

test('every body is a named schema, and a shape has one name wherever it appears', () => {
    const {paths, components} = describeApi();
    const named = name => ({$ref: `#/components/schemas/${name}`});
    const bodies = Object.values(paths)
        .flatMap(Object.values)
        .flatMap(({requestBody, responses}) => [requestBody, ...Object.values(responses)])
        .flatMap(body => Object.values(body?.content ?? {}));
    assert.deepEqual(
        bodies.filter(({schema}) => schema.properties),
        [],
    );

    const used = JSON.stringify([paths, components]).match(/(?<=#\/components\/schemas\/)\w+/g);
    assert.deepEqual(new Set(used), new Set(Object.keys(components.schemas)));
    assert.deepEqual(components.schemas.SearchResults.properties.items.items, named('PlaceCard'));
    assert.deepEqual(components.schemas.Message.properties.place, {anyOf: [named('PlaceCard'), {type: 'null'}]});
});
