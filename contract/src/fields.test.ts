import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {emailAddress, endpoints, line, parse, text} from '.';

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

test('a name, title or note loses what would reverse or garble the text round it', () => {
    const typed = {
        'Sam\u202e gnp.exe': 'Sam gnp.exe',
        '\u2067 Friday \u202d dinner': 'Friday dinner',
        '\x1b[1;31mRed\x1b[0m Lion\x07': 'Red Lion',
        '\x1b]0;title\x07Tea\x1b': 'Tea',
    };
    for (const [given, kept] of Object.entries(typed)) {
        assert.equal(parse(line('The name', 40), given), kept);
    }
    assert.equal(parse(text('The note', 40), 'Booked\u202e\nfor 6'), 'Booked\nfor 6');
    assert.throws(() => parse(line('The name', 40).required('Enter a name.'), '\u202e'), {message: 'Enter a name.'});
});

test('a name, title or note that draws nothing is empty', () => {
    for (const blank of ['\u200b', '\u3164 \u2800', '\x1b[0m\u200d\ufe0f']) {
        assert.equal(parse(text('The note', 40), blank), '');
    }
});

test('Arabic, Hebrew and emoji sequences stay whole among any such codes', () => {
    const whole = ['مطعم', 'می\u200cخواهم', 'שָׁלוֹם!\u200f', '👩‍👩‍👧', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '❤️', '1️⃣', '[31m'];
    const codes = ['\u202e', '\u202b', '\u2068', '\x1b[31m', '\x9b0m', '\x08'];
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...whole, ...codes)), pieces => {
            const kept = pieces.filter(piece => whole.includes(piece)).join('');
            assert.equal(parse(text('The note', 500), pieces.join('')), kept);
        }),
        {seed: 19},
    );
});
