import {join} from 'node:path';
import {importFile} from '../../server/src/features/imports/importService';
import {expect} from '../support/browser';
import {testCrewDinner} from '../support/crewDinner';

const PARK_SLOPE = {lat: 40.6745, lng: -73.981};

testCrewDinner({
    name: 'Brooklyn',
    position: PARK_SLOPE,
    // The file has no prices, so with a price ceiling no place would be known to suit.
    needs: ['Step-free', 'Vegan', 'Gluten-free'],
    suitable: {facts: expect.arrayContaining(['vegan', 'gluten_free', 'step_free'])},
    addPlaces: ({context, clock}) =>
        importFile(context, join(process.env.DATA_FOLDER, 'brooklyn.overpass.json'), {
            area: 'Brooklyn',
            now: clock.now(),
        }),
});
