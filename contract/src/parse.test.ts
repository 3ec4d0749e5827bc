import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {array, boolean, object, string} from 'yup';
import {Refusal} from './errors';
import {calendarDate, emailAddress, id, instant, line, secureAddress, wholeNumber} from './fields';
import {boundingBox} from './geometry';
import {parse} from './parse';

const schema = object({
    id: id(),
    name: line('Name', 3),
    email: emailAddress(),
    price: array(wholeNumber('Price', 1, 4).required()),
    open: boolean(),
    bbox: boundingBox(),
    day: calendarDate(),
    at: instant(),
    menu: secureAddress(),
    rows: array(object({weekday: wholeNumber('Weekday', 0, 6)})),
});

test('input as people type it reads the same as clean input', () => {
    assert.deepEqual(parse(schema, {name: ' a\n b ', email: ' Mara@Example.COM ', price: '1, 2', bbox: '1, 2,3,4'}), {
        name: 'a b',
        email: 'mara@example.com',
        price: [1, 2],
        bbox: [1, 2, 3, 4],
    });
});

test('an emoji counts as one character, as it does in PostgreSQL', () => {
    assert.equal(parse(schema, {name: '🍜🍜🍜'}).name, '🍜🍜🍜');
    assert.throws(() => parse(schema, {name: '🍜🍜🍜🍜'}), {fields: {name: 'Name can be at most 3 characters.'}});
});

test('undeclared keys are dropped at every depth', () => {
    assert.deepEqual(parse(schema, {constructor: 1, rows: [{weekday: 1, constructor: 2}]}), {rows: [{weekday: 1}]});
});

test('each bad value is refused under its own field', () => {
    const bad = [
        ['name', 'a\0'],
        ['name', '\ud83c'],
        ['bbox', '1,2,3'],
        ['bbox', '1,,3,4'],
        ['bbox', '1,5,3,4'],
        ['day', '2027-02-29'],
        ['at', '2027-01-15T19:00'],
        ['menu', 'http://example.com'],
        ['menu', 'http://127.0.0.1.example.com'],
        ['open', 'maybe'],
    ];
    for (const [field, value] of bad) {
        assert.throws(
            () => parse(schema, {[field]: value}),
            error => Object.keys(error.fields).join() === field,
            `${field}=${value}`,
        );
    }
});

test('a field that was left out still has its rules, whichever others were sent', () => {
    const related = object({
        free: string(),
        needed: string().required(),
        preset: string().default('usual'),
        nested: object({inner: string().default('deep')}),
        conditional: string().when('free', ([free], field) => (free ? field.required() : field)),
        peeking: string().test('peek', 'Needed too.', (value, {parent}) => parent.free !== 'b' || Boolean(value)),
        either: string(),
    }).test('one', 'Give one.', ({free, either}) => Boolean(free ?? either));
    const filling = related.shape({free: string().oneOf(['a'])}).transform(value => ({free: value.either, ...value}));
    const names = ['free', 'needed', 'preset', 'conditional', 'peeking', 'either'];
    function outcome(read) {
        try {
            return read();
        } catch (error) {
            return error.fields ? Object.keys(error.fields) : error.inner.map(({path}) => path);
        }
    }
    const someFields = fc.dictionary(fc.constantFrom(...names), fc.constantFrom('a', 'b'));
    fc.assert(
        fc.property(fc.constantFrom(related, filling), someFields, (whole, input) =>
            assert.deepEqual(
                outcome(() => parse(whole, input)),
                outcome(() => whole.validateSync(input, {abortEarly: false})),
            ),
        ),
        {seed: 7, numRuns: 300},
    );
});

test('any JSON is either read or refused with a message', () => {
    const anyFields = fc.dictionary(fc.constantFrom(...Object.keys(schema.fields), 'toString'), fc.jsonValue(), {
        maxKeys: 2,
    });
    fc.assert(
        fc.property(anyFields, input => {
            try {
                return typeof parse(schema, input) === 'object';
            } catch (error) {
                return error instanceof Refusal && !error.message.includes('`');
            }
        }),
        {seed: 7, numRuns: 1000},
    );
});
