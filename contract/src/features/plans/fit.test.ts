import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {FACTS, oneForEachTopic} from '../places';
import {describeFit, fitOf, FITS} from './fit';
import {hasNeeds, NEED_TOPICS, poolNeeds} from './needs';

const aPrice = fc.option(fc.integer({min: 1, max: 4}));
const someNeeds = fc.record({amenities: fc.subarray(NEED_TOPICS, {maxLength: 2}), maxPrice: aPrice});
const aPlace = fc.record({facts: fc.shuffledSubarray(FACTS).map(oneForEachTopic), priceLevel: aPrice});

test('a place says that it suits everyone, what is unknown, or what it lacks', () => {
    const said = (facts, priceLevel, amenities, maxPrice?) => {
        const {fit, fitNotes} = describeFit({facts, priceLevel}, poolNeeds([{amenities, maxPrice}]));
        return [fit, ...fitNotes.map(({label}) => label)].join(', ');
    };
    assert.equal(said(['no_vegan'], 4, []), 'yes');
    assert.equal(said(['vegan_only', 'step_free'], 2, ['vegetarian', 'step_free'], 2), 'yes, Suits everyone');
    assert.equal(
        said(['vegan'], null, ['vegan', 'step_free'], 2),
        'unknown, Vegan options, Step-free unknown, Price unknown',
    );
    assert.equal(said(['partly_step_free'], 1, ['step_free']), 'unknown, Partly step-free');
    assert.equal(said(['vegetarian_only'], 1, ['vegan']), 'unknown, Vegan unknown');
    assert.equal(said(['no_vegetarian'], 3, ['vegan', 'halal'], 2), 'no, Nothing vegan, Over budget');
    assert.equal(said([], null, [], 4), 'yes');
});

test('a place fits a group as well as it fits the person whom it suits least', () => {
    fc.assert(
        fc.property(aPlace, fc.array(someNeeds, {maxLength: 4}), (place, group) => {
            const worst = Math.max(0, ...group.map(needs => FITS.indexOf(fitOf(place, poolNeeds([needs])))));
            assert.equal(fitOf(place, poolNeeds(group)), FITS[worst]);
        }),
        {seed: 22, numRuns: 500},
    );
});

test('a place of which nothing is known is never a yes or a no', () => {
    fc.assert(
        fc.property(someNeeds.map(needs => poolNeeds([needs])).filter(hasNeeds), needs => {
            assert.equal(fitOf({facts: ['wifi', 'no_cash'], priceLevel: null}, needs), 'unknown');
        }),
        {seed: 22},
    );
});

test('pooled needs are the same whoever gave them, and however many did', () => {
    fc.assert(
        fc.property(fc.array(someNeeds), group => {
            assert.deepEqual(poolNeeds([...group, null, ...group].reverse()), poolNeeds([poolNeeds(group)]));
        }),
        {seed: 22},
    );
});
