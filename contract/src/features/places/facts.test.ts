import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SEEDED} from '../../../../server/test/arbitraries';
import {TOPICS} from './amenities';
import {decidingFacts, FACT_LABELS, FACTS, factsOf, fromFacts, oneForEachTopic, questionOn} from './facts';

test('every fact has a label of its own, and is an answer that a form offers', () => {
    assert.equal(new Set(Object.values(FACT_LABELS)).size, FACTS.length);
    const offered = TOPICS.flatMap(topic => questionOn(topic).answers.map(([fact]) => fact));
    assert.deepEqual(offered.sort(), [...FACTS].sort());
});

test('facts come back from their stored form, in which nothing is both had and lacked', () => {
    const property = fc.property(fc.array(fc.constantFrom(...FACTS), {maxLength: 30}), facts => {
        const {amenities, lacks} = fromFacts(facts);
        assert.deepEqual(factsOf({amenities, lacks}), oneForEachTopic(facts));
        assert.ok(lacks.every(topic => !amenities.includes(topic)));
    });
    fc.assert(property, SEEDED);
});

test('"only" and "required" count as yes, and "partly" as neither yes nor no', () => {
    assert.deepEqual(fromFacts(['vegan_only', 'reservations_required', 'partly_step_free', 'no_cash']), {
        amenities: ['partly_step_free', 'reservations', 'reservations_required', 'vegan', 'vegan_only'],
        lacks: ['cash'],
    });
});

test('a row says first what was asked for, and nothing that goes without saying', () => {
    const facts = ['vegetarian_only', 'vegan_only', 'step_free', 'no_cards', 'cash', 'takeaway'];
    assert.deepEqual(decidingFacts(facts), ['vegan_only', 'no_cards', 'step_free']);
    assert.deepEqual(decidingFacts(facts, ['takeaway', 'wifi', 'step_free']), [
        'takeaway',
        'step_free',
        'vegan_only',
        'no_cards',
    ]);
});
