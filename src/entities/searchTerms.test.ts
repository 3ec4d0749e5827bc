import {readSearchText} from '@sevenish/contract';
import fc from 'fast-check';
import {withFilters} from './filters';
import {removableChips} from './searchChips';
import {filtersInForce, reconcile, withFiltersInForce} from './searchTerms';

const PHRASES = ['thai', 'vegan', 'with a patio', 'cheap', 'fancy', 'open now', 'open late', '4 stars', 'best'];

const words = fc.shuffledSubarray(PHRASES).map(phrases => phrases.join(' '));
const filters = fc
    .record({
        openNow: fc.boolean(),
        openLate: fc.boolean(),
        minRating: fc.constantFrom(0, 3, 4),
        price: fc.subarray([1, 3, 4]),
        amenities: fc.subarray(['outdoor_seating', 'vegan', 'wifi']),
    })
    .map(chosen => withFilters({}, chosen));
const terms = fc.record({words, filters}).map(reconcile);

test('what Refine applies is what is in force, whatever was typed, and the other words stay', () => {
    fc.assert(
        fc.property(terms, filters, (before, applied) => {
            const after = withFiltersInForce(before, applied);
            const inForce = filtersInForce(after);
            expect({...inForce, amenities: inForce.amenities?.sort()}).toEqual(applied);
            expect(readSearchText(after.words).words).toEqual(readSearchText(before.words).words);
        }),
        {seed: 1},
    );
});

test('removing a typed chip takes it alone away', () => {
    const titles = search => removableChips(search, undefined).typed.map(({title}) => title);
    fc.assert(
        fc.property(terms, before => {
            for (const {title, rest} of removableChips(before, undefined).typed) {
                expect(titles(rest)).toEqual(titles(before).filter(other => other !== title));
            }
        }),
        {seed: 1},
    );
});

test('typed words overrule an earlier choice, and unknowns go with their filter', () => {
    const chosen = {price: [4], openAtLocal: '2027-01-15T19:00', unknown: ['price', 'rating']};
    expect(reconcile({words: 'cheap, open now', filters: chosen}).filters).toEqual({unknown: ['price']});
});
