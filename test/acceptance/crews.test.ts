import {range} from 'es-toolkit';
import {addPlaces, everyDay, metersNorth, TOWN_CENTER} from '../../server/test/places';
import {expect} from '../support/browser';
import {testCrewDinner} from '../support/crewDinner';

const hours = everyDay('11:00', '23:00');
const suits = {hours, amenities: ['vegan', 'step_free'], priceLevel: 2};

// Nothing has a rating, and the three that will do are the farthest.
const PLACES = [
    {name: 'Cellar Steps', hours, amenities: ['vegan'], lacks: ['step_free']},
    {name: 'Chop House', cuisines: ['american'], hours, amenities: ['step_free'], lacks: ['vegan']},
    {name: 'Gilded Leaf', cuisines: ['french'], ...suits, priceLevel: 4},
    {name: 'Morning Bowl', ...suits, hours: everyDay('08:00', '15:00')},
    ...range(12).map(index => ({name: `Corner ${index}`, hours: index % 2 ? hours : []})),
    {name: 'Greenhouse', cuisines: ['mediterranean'], ...suits},
    {name: 'Lemongrass', cuisines: ['thai'], ...suits},
    {name: 'Masa', cuisines: ['mexican'], ...suits},
].map((place, index) => ({...place, ...metersNorth(30 * index)}));

testCrewDinner({
    name: 'a sparse town',
    position: TOWN_CENTER,
    needs: ['Step-free', 'Vegan', 'Up to $$'],
    suitable: {facts: expect.arrayContaining(suits.amenities), priceLevel: 2},
    addPlaces: server => addPlaces(server, PLACES),
});
