import {randomUUID} from 'node:crypto';
import {addDays, fromFacts, tierAllows, type Perk, type Point} from '@sevenish/contract';
import {deburr, kebabCase, pick} from 'es-toolkit';
import {createPlaces, type NewPlaceRow} from '../../server/src/features/places/editing/editQueries';
import type {Context} from '../../server/src/platform/context';
import {DEMO_CAMERA_PATH} from '../preview/api';
import type {Cast, DemoPerson} from './cast';
import {createDice} from './dice';
import {neighbourhoodAt, pointAt, type Spot} from './geography';
import {HOURS} from './kitchens';
import {demoMenuUrl} from './menus';
import {KNOWN_PLACES, sketchPlaces, type Sketch} from './sketches';
import {specialHours} from './specialHours';

const STREETS = `Alder Birch Cedar Dogwood Elm Fir Garnet Hawthorn Ivy Juniper Kiln Laurel Maple Nutmeg Orchard Pine
    Quince Ridge Summit Terrace Yew Willow Lock Barge Ferry Wharf Vine Union Tanner Spruce Rowan Quarry Poplar Mill
    Foundry Depot Chapel Market`.split(/\s+/);
const OF_THE_TEST_OWNER: Sketch[] = [KNOWN_PLACES.nightOwl, KNOWN_PLACES.greenhouse, KNOWN_PLACES.cedarHouse];

export interface DemoPlace extends Sketch, Point {
    id: string;
    /** Absent on the tier `none`. */
    owner?: DemoPerson;
}

function addressAt([east, north]: Spot): string {
    const number = 2 * Math.round(Math.abs(east) * 50) + (north > Math.round(north) ? 134 : 135);
    return `${number} ${east < 0 ? 'W ' : ''}${STREETS.at(Math.round(north))} St`;
}

function toRestaurant(context: Context, place: DemoPlace, index: number): NewPlaceRow {
    const {id, name, tier, kitchen, hours, checkedDaysAgo} = place;
    const site = `https://${kebabCase(deburr(name))}.example`;
    const under = <T>(perk: Perk, value: T) => (tierAllows(tier, perk) ? value : undefined);
    return {
        ...pick(place, ['id', 'name', 'otherNames', 'lat', 'lng', 'tier', 'featured', 'priceLevel']),
        status: 'live',
        kind: kitchen.kind ?? 'restaurant',
        address: place.lacksAddress ? null : addressAt(place.spot),
        neighbourhood: neighbourhoodAt(place.town, place.spot),
        cuisines: place.cuisines ?? kitchen.cuisines,
        ...fromFacts(place.facts),
        checkedOn: checkedDaysAgo ? addDays(context.clock.now().toISOString().slice(0, 10), -checkedDaysAgo) : null,
        hours: hours && HOURS[hours],
        ...specialHours(place, index, context.clock.now()),
        ownerUserId: place.owner?.id,
        contactPhone: under('contactDetails', `+1 541 555 0${100 + (index % 100)}`),
        website: under('contactDetails', site),
        menuUrl: under('menu', demoMenuUrl(context, id)),
        cameraStreamUrl: under('camera', site + DEMO_CAMERA_PATH),
    };
}

export async function seedPlaces(context: Context, cast: Cast): Promise<DemoPlace[]> {
    const dice = createDice(7);
    const ownerOf = (sketch: Sketch) => (OF_THE_TEST_OWNER.includes(sketch) ? cast.owner : dice.pick(cast.proprietors));
    const places = sketchPlaces(dice).map(sketch => ({
        ...sketch,
        ...pointAt(sketch.town, sketch.spot),
        id: randomUUID(),
        owner: sketch.tier === 'none' ? undefined : ownerOf(sketch),
    }));
    const restaurants = places.map((place, index) => toRestaurant(context, place, index));
    await context.db.transaction(trx => createPlaces(trx, restaurants, context.clock.now()));
    return places;
}
