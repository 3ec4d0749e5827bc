import {range} from 'es-toolkit';
import {addPlaces, everyDay, metersNorth, TOWN_CENTER} from '../../server/test/places';
import {testCrewDinner} from '../support/crewDinner';

const hours = everyDay('11:00', '23:00');
const amenities = ['vegan', 'gluten_free', 'step_free'];

// No ratings or prices, and the two that will do are the farthest.
const PLACES = [
    {name: 'Cellar Steps', hours, amenities: ['vegan', 'gluten_free'], lacks: ['step_free']},
    {name: 'Chop House', hours, amenities: ['step_free'], lacks: ['vegan']},
    {name: 'Morning Bowl', hours: everyDay('08:00', '15:00'), amenities},
    ...range(12).map(index => ({name: `Corner ${index}`, hours: index % 2 ? hours : []})),
    {name: 'Greenhouse', cuisines: ['mediterranean'], hours, amenities},
    {name: 'Lemongrass', cuisines: ['thai'], hours, amenities},
].map((place, index) => ({...place, ...metersNorth(30 * index)}));

testCrewDinner('a sparse town', TOWN_CENTER, server => addPlaces(server, PLACES));
