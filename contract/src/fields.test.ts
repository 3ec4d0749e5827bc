import assert from 'node:assert/strict';
import {test} from 'node:test';
import {emailAddress, endpoints, parse} from '.';

test('an e-mail address needs a domain that mail can reach', () => {
    for (const typo of ['sam@gmail', 'sam.lee@gmail', 'sam@gmail.', 'sam@gmail.c', 'sam@gmail,com']) {
        assert.throws(() => parse(emailAddress(), typo), {
            message: 'Enter an e-mail address such as name@example.com.',
        });
    }
    assert.equal(parse(emailAddress(), ' Sam@Mail.Example.CO.UK '), 'sam@mail.example.co.uk');
    assert.equal(parse(emailAddress(), 'sam@example.xn--p1ai'), 'sam@example.xn--p1ai');
});

test('a rule with no message of its own still gives a sentence', () => {
    assert.throws(() => parse(endpoints.updateAccount.input, {displayName: null}), {
        message: /^[A-Z].* can’t be empty\.$/,
    });
});
