import {join} from 'node:path';
import {importFile} from '../../server/src/features/imports/importService';
import {testCrewDinner} from '../support/crewDinner';

const PARK_SLOPE = {lat: 40.6745, lng: -73.981};

testCrewDinner('Brooklyn', PARK_SLOPE, ({context, clock}) =>
    importFile(context, join(process.env.DATA_FOLDER, 'brooklyn.overpass.json'), {area: 'Brooklyn', now: clock.now()}),
);
