import {isPlainObject} from 'es-toolkit';
import fc from 'fast-check';
import type {Random} from '../../../bench/harness/random';
import {SEEDED} from '../arbitraries';

/** Goes out as it stands, since no encoder would write it. */
export class Raw {
    constructor(readonly text: string) {}

    toString() {
        return this.text;
    }
}

// prettier-ignore
const AWKWARD = [
    undefined, null, true, false, [], {}, [[]], [null], ['a', 'a'], {length: 1e9}, {toString: 1}, {constructor: 1}, Array(501).fill(1),
    0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 'NaN', 'Infinity', '0x10', '1e3', '٣',
    '', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '\u200b', '\u0301', '\u202e', '\ufeff', '\r\nBcc: a', 'İ'.repeat(40), 'ﷺ'.repeat(40),
    '🍜'.repeat(40), 'x'.repeat(3_000), 'x'.repeat(70_000), '%', '_', '\\', '?', '??', ':id', '$1', "'", '"', '{', '{a,"b}', ',', '-', '(',
    '<b>', '../..', 'constructor', '__proto__', 'null', 'a@b', '"a b"@sevenish.test', `${'a'.repeat(240)}@sevenish.test`,
    '0000-01-01', '1900-01-01', '2999-12-31', '2027-02-30', '2027-03-14T02:30', '1900-01-01T00:00+14:59', '2999-12-31T23:59:59.999999-14:00',
    '2027-01-15T23:59:60Z', '+275760-09-13T00:00:00Z', '24:00', '00:00',
    '-180,-90,180,90', '180,90,-180,90', '0,0,0,0', '1e-320,0,1e-320,1e-320', ',,,',
    '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    ...['1e999', '-0', '9'.repeat(400), '%', '%ff', '%ED%A0%80', '{"__proto__":{"id":1}}'].map(text => new Raw(text)),
    new Raw('['.repeat(5_000) + ']'.repeat(5_000)),
    new Raw(`${'{"a":'.repeat(5_000)}1${'}'.repeat(5_000)}`),
];

const GENERATED = fc.sample(
    fc.oneof(fc.string({unit: 'binary'}), fc.string({unit: 'grapheme'}), fc.double(), fc.jsonValue()),
    {
        ...SEEDED,
        numRuns: 1_000,
    },
);

/** The values on and just past the limits of a field, from its description in the contract. */
function edgesOf({type, oneOf = [], tests = [], meta = {}} = {}) {
    const limits = [meta.maxLength, ...tests.map(({params}) => params?.min ?? params?.max)].filter(Number.isFinite);
    const sizes = limits.flatMap(limit => [limit - 1, limit, limit + 1]);
    return [
        ...oneOf,
        ...(type === 'string'
            ? sizes.flatMap(size => ['🍜', 'w'].map(letter => letter.repeat(Math.abs(size))))
            : sizes),
    ];
}

/** `ids` are real ones, mostly of the wrong kind for the field that gets them. */
export function createSpoiler(random: Random, ids: string[]) {
    function oddValue(description?: object) {
        return random.pick(
            random.pick([AWKWARD, AWKWARD, AWKWARD, GENERATED, ids, edgesOf(description)].filter(({length}) => length)),
        );
    }

    /** A copy of a good input with one part made odd, at any depth, so that it gets past the other checks. */
    function spoil(value, description = {}, depth = 0) {
        const parts =
            isPlainObject(value) || Array.isArray(value) ? Object.keys({...description.fields, ...value}) : [];
        if (parts.length === 0 || (depth > 0 && random.chance(0.4))) {
            return depth > 0 ? oddValue(description) : {extra: oddValue()};
        }
        const part = random.pick(parts);
        const spoiled = spoil(value[part], description.fields?.[part] ?? description.innerType, depth + 1);
        return Array.isArray(value) ? value.with(Number(part), spoiled) : {...value, [part]: spoiled};
    }

    return {oddValue, spoil};
}
