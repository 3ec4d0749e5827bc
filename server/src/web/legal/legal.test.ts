import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ACCOUNT_PAGES} from '@sevenish/contract';
import {FormBrowser} from '../../../../dev/signIn/FormBrowser';
import {startTestServer} from '../../../test/server';
import {operatorOf} from '../../platform/operator';

test('the terms, the privacy page and the app name the operator', async t => {
    const operator = {name: 'Fork & <Knife> Ltd', email: 'help@fork.test'};
    const server = await startTestServer({environment: {OPERATOR_NAME: operator.name, OPERATOR_EMAIL: operator.email}});
    t.after(() => server.stop());

    assert.deepEqual(await server.nobody.call('describeService'), {providers: ['email'], operator});
    for (const path of [ACCOUNT_PAGES.terms, ACCOUNT_PAGES.privacy]) {
        const browser = new FormBrowser();
        await browser.open(server.url + path);
        assert.match(browser.text, /run by Fork & <Knife> Ltd\. Write to help@fork\.test/);
    }
});

test('the operator is otherwise whoever sends the mail', () => {
    const operatorFor = MAIL_FROM => operatorOf({settings: {MAIL_FROM, PUBLIC_URL: 'https://eat.test'}});
    assert.deepEqual(operatorFor('"Eat, Inc." <hi@eat.test>'), {name: 'Eat, Inc.', email: 'hi@eat.test'});
    assert.deepEqual(operatorFor('hi@eat.test'), {name: 'eat.test', email: 'hi@eat.test'});
});
