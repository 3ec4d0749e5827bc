import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {MEANINGS} from './searchPhrases';
import {readSearchText, withoutChips, withTypedFilters} from './searchText';
import {streetOf} from './street';

const labelsIn = text => readSearchText(text).chips.map(chip => chip.label);

test('words that name a filter or the order become chips, and filler is left out', () => {
    const readings = {
        'vegan with a patio': [['Vegan options', 'Outdoor seats'], []],
        'Cheap Thai open now': [['Cheap', 'Open now'], ['Thai']],
        'coffee shop with free Wi-Fi near me': [['Wi-Fi'], ['coffee']],
        'gluten-free, open after midnight': [['Gluten-free options', 'Open late'], []],
        'happy hour now': [['Happy hour'], []],
        'the best pizza 4+ stars': [['Best rated', '4+ stars'], ['pizza']],
        'A&W restaurant': [[], ['A', 'W']],
        'a pizza for dinner tonight': [[], ['pizza']],
        'the patio': [[], ['patio']],
        'no alcohol': [[], ['no', 'alcohol']],
        'restaurants near me': [[], []],
        'The Spot': [[], ['The', 'Spot']],
        constructor: [[], ['constructor']],
    };
    for (const [text, expected] of Object.entries(readings)) {
        assert.deepEqual([labelsIn(text), readSearchText(text).words], expected, text);
    }
});

test('removing a chip takes its words and what links them, and leaves the rest as typed', () => {
    assert.equal(withoutChips('vegan with a patio', ['Outdoor seats']), 'vegan');
    assert.equal(withoutChips('vegan with a patio', ['Vegan options']), 'patio');
    assert.equal(withoutChips('Tony’s Pizza, cheap, open now', ['Cheap']), 'Tony’s Pizza, open now');
    assert.equal(withoutChips('cheap Thai open now'), 'Thai');
    assert.equal(withoutChips('vegan in Park Slope'), 'in Park Slope');
});

test('removing any chip leaves the others', () => {
    const anyPhrases = fc.shuffledSubarray([...MEANINGS.map(meaning => meaning.label), 'thai'], {maxLength: 4});
    const property = fc.property(anyPhrases, fc.constantFrom(' ', ', ', ' with a '), (phrases, between) => {
        const text = phrases.join(between);
        const labels = phrases.filter(phrase => phrase !== 'thai');
        assert.deepEqual(labelsIn(text), labels);
        for (const label of labels) {
            assert.deepEqual(
                labelsIn(withoutChips(text, [label])),
                labels.filter(other => other !== label),
            );
        }
    });
    fc.assert(property, {seed: 18});
});

test('a text may end by saying where', () => {
    assert.deepEqual(readSearchText('ramen in the Mission open now').where, {name: 'Mission', rest: 'ramen open now'});
    assert.equal(readSearchText('ramen near me').where, undefined);
});

test('typed amenities add to the chosen ones, and a chosen order beats a typed one', () => {
    const search = {q: 'best cheap vegan', amenities: ['wifi'], sort: 'distance'};
    assert.deepEqual(withTypedFilters(search), {...search, amenities: ['wifi', 'vegan'], price: [1]});
});

test('an address gives its street', () => {
    const streets = {
        '12 Bedford Avenue, Brooklyn': 'Bedford Avenue',
        '349-351 5th Avenue': '5th Avenue',
        '5th Avenue': '5th Avenue',
        'Unit 4 - 494 Big Bay Point Road': 'Big Bay Point Road',
        '1 Market St #200': 'Market St',
        '12, Rue Oberkampf': 'Rue Oberkampf',
        'Hauptstraße 5a': 'Hauptstraße',
        '7 Route 9': 'Route 9',
    };
    assert.deepEqual(Object.keys(streets).map(streetOf), Object.values(streets));
});
