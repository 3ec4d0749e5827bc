import fc from 'fast-check';
import {chunk} from 'es-toolkit';
import {idsAfter, listIdsByPlace, pagesAfter, withCountAfter} from './listChanges';

const placeId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const taps = fc.array(fc.record({id: placeId, note: fc.option(fc.string())}));

test('whatever is tapped, the rows, the marks and the count agree with what the server will hold', () => {
    const property = fc.property(fc.uniqueArray(placeId), taps, (firstIds, made) => {
        let server = firstIds.map(id => ({id, note: `About ${id}`}));
        const pages = chunk(server, 2);
        const changes = made.map(({id, note}) => {
            const change = {listId: 'list', place: {id}};
            if (!server.some(row => row.id === id)) {
                server = [{id, note: ''}, ...server];
                return {...change, kind: 'add'};
            }
            if (note === null) {
                server = server.filter(row => row.id !== id);
                return {...change, kind: 'remove'};
            }
            server = server.map(row => (row.id === id ? {id, note} : row));
            return {...change, kind: 'note', note};
        });

        const marks = listIdsByPlace(changes.reduce(idsAfter, {lists: [{id: 'list', placeIds: firstIds}]}));
        expect(changes.reduce(pagesAfter, pages).flat()).toMatchObject(server);
        expect(new Set(marks.keys())).toEqual(new Set(server.map(({id}) => id)));
        expect(withCountAfter({id: 'list', placeCount: firstIds.length}, changes).placeCount).toBe(server.length);
    });
    fc.assert(property, {seed: 21, numRuns: 200});
});
