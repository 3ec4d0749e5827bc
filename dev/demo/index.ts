import {keyBy, mapValues} from 'es-toolkit';
import {createArea} from '../../server/src/features/areas/editQueries';
import type {Context} from '../../server/src/platform/context';
import {seedCast} from './cast';
import {seedConsole} from './console';
import {seedContributions} from './contributions';
import {seedCrews} from './crews';
import type {Demo} from './Demo';
import {ALDERPORT, boxOf, FERNHILL, type Town} from './geography';
import {seedHappening} from './happening';
import {seedHeaderPhotos} from './headerPhotos';
import {seedLists} from './lists';
import {seedPeople} from './people';
import {seedPlaces} from './places';
import {seedPlans} from './plans';
import {KNOWN_PLACES} from './sketches';

const SEEDS = [
    seedHeaderPhotos,
    seedContributions,
    seedPeople,
    seedLists,
    seedHappening,
    seedPlans,
    seedCrews,
    seedConsole,
];

/** The areas, the people and the places, before anything has happened. */
export async function seedTowns(context: Context): Promise<Demo> {
    const addArea = (town: Town) => createArea(context.db, {name: town.name, bbox: boxOf(town)});
    const areas = {alderport: await addArea(ALDERPORT), fernhill: await addArea(FERNHILL)};
    const cast = await seedCast(context);
    const places = await seedPlaces(context, cast);
    const byName = keyBy(places, place => place.name);
    const known = mapValues(KNOWN_PLACES, ({name}) => byName[name]!);
    return {context, cast, areas, places, known};
}

/** Fills an empty database with two invented towns, through the server's own services. */
export async function seedDemo(context: Context): Promise<void> {
    const demo = await seedTowns(context);
    for (const seed of SEEDS) {
        await seed(demo);
    }
}
