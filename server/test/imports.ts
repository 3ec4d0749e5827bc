import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, beforeEach} from 'node:test';
import {pick} from 'es-toolkit';
import {features} from '../src/features';
import {importFile} from '../src/features/imports/importService';
import {placesWithHours} from '../src/features/places/placeQueries';
import {createTestDatabase} from './database';

/** A database that is emptied before each test, and a folder for the files to import into it. */
export async function importWorkshop() {
    const {db, url, drop} = await createTestDatabase({durable: false});
    const folder = await mkdtemp(join(tmpdir(), 'sevenish-import-'));
    const empty = () => db.raw('delete from report_groups; delete from restaurants; delete from areas');
    beforeEach(empty);
    after(() => Promise.all([drop(), rm(folder, {recursive: true})]));

    async function save(content, name = 'places.txt') {
        await writeFile(join(folder, name), content);
        return join(folder, name);
    }

    return {
        db,
        url,
        empty,
        save,
        load: async (content, {name = undefined, ...options} = {}) =>
            importFile({db, features}, await save(content, name), {
                area: 'Alder',
                now: new Date('2027-01-07T17:00Z'),
                ...options,
            }),
        async places(...fields) {
            const rows = await placesWithHours(db).orderBy(['name', 'lat', 'status']);
            return rows.map(row => pick(row, ['name', ...fields]));
        },
    };
}

export function overpass(...elements) {
    return JSON.stringify({version: 0.6, elements});
}

export function osmNode(id, name, tags = {}, lat = 40.7 + id / 100) {
    return {type: 'node', id, lat, lon: -73.99, tags: {amenity: 'restaurant', name, ...tags}};
}
