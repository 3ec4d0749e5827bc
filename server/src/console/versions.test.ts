import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {consoleCalls} from '../../test/access/consoleCalls';
import {createFixture} from '../../test/fixture';
import {visit} from '../../test/fixture/web';

const fixture = await createFixture();
after(fixture.server.stop);

const isEdit = fields => fields?.has('version') && !fields.has('decision');

test('every form that starts from stored values is refused when their version has changed', async () => {
    const editors = (await consoleCalls(fixture)).filter(({method, forms}) => method === 'POST' && isEdit(forms[0]));
    assert.ok(editors.length > 0);
    await fixture.keepChanges();
    for (const {path, url, visitor, forms} of editors) {
        const [body] = forms;
        body.set('version', 'older');
        const response = await visit(visitor, url, {body});
        assert.ok((await response.text()).includes('Open the current version'), `Give ${path} a sameVersion check.`);
        assert.deepEqual(await fixture.changedTables(), [], path);
    }
});
