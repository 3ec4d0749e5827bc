import {aCard} from '../../test/fakeRoutes/places';
import {chipsOf, chipsThatFit} from './placeChips';

const PLACE = aCard({facts: ['vegetarian_only', 'vegan_only', 'step_free', 'outdoor_seating', 'no_cash', 'delivery']});
const titles = (width, wanted, place = PLACE) =>
    chipsThatFit(chipsOf(place, new Date(), wanted), width).map(chip => chip.title);

test('a row shows as many deciding facts as fit on its line', () => {
    expect(titles(300)).toEqual(['All vegan', 'Step-free', 'Outdoor seats']);
    expect(titles(50)).toEqual(['All vegan']);
    expect(titles(300, [], aCard())).toEqual([]);
});

test('Featured and what was searched for come first, however little room there is', () => {
    expect(titles(50, ['delivery', 'outdoor_seating'], {...PLACE, featured: true})).toEqual([
        'Featured',
        'Delivery',
        'Outdoor seats',
    ]);
});
