import type {Box} from '@sevenish/contract';
import {quadtree} from 'd3-quadtree';
import {minBy} from 'es-toolkit';
import type {Filter} from '../filters';
import type {Hit, Position} from '../order';
import type {IndexedPlace} from './IndexedPlace';
import {nearestFirst} from './nearestFirst';
import {PlacesByKey} from './PlacesByKey';
import {piecesOf} from './searchableName';
import {Vocabulary} from './Vocabulary';

type Keyed = Pick<IndexedPlace, 'tags' | 'words' | 'name' | 'joinedNames'>;

const NO_KEYS: Keyed = {tags: [], words: [], name: '', joinedNames: ''};

// The name itself has the symbols that folding drops.
const piecesOfNames = ({name, joinedNames}: Keyed) => piecesOf(`${name.replace(/[a-z]/g, '')} ${joinedNames}`);

/** Every live place, by position, tag, word and piece of its name. */
export class PlaceIndex {
    readonly vocabulary = new Vocabulary();
    private readonly byId = new Map<string, IndexedPlace>();
    private readonly byTag = new PlacesByKey();
    private readonly byWord = new PlacesByKey(word => this.vocabulary.add(word));
    private readonly byPiece = new PlacesByKey();
    private readonly byPosition = quadtree<IndexedPlace>()
        .x(place => place.lng)
        .y(place => place.lat)
        .cover(-180, -90)
        .cover(180, 90);

    get(id: string): IndexedPlace | undefined {
        return this.byId.get(id);
    }

    ids(): string[] {
        return [...this.byId.keys()];
    }

    /** A known place keeps its object, so that only the lists of the keys that changed are touched. */
    put(latest: IndexedPlace): void {
        const known = this.byId.get(latest.id);
        const place = known ?? latest;
        const keys = this.moveKeys(place, known ?? NO_KEYS, latest);
        if (known) {
            this.byPosition.remove(known);
            Object.assign(known, latest);
        }
        this.byId.set(place.id, Object.assign(place, keys));
        this.byPosition.add(place);
    }

    remove(id: string): void {
        const known = this.byId.get(id);
        if (known) {
            this.moveKeys(known, known, NO_KEYS);
            this.byPosition.remove(known);
            this.byId.delete(id);
        }
    }

    nearestFirst(box: Box, after?: Position): Generator<Hit> {
        return nearestFirst(this.byPosition, box, after);
    }

    /** Any of these. */
    withTag(tags: string[]): Required<Filter> {
        const wanted = new Set(tags);
        return {among: tags.map(tag => this.byTag.get(tag)), passes: place => place.tags.some(tag => wanted.has(tag))};
    }

    /** Any of these. */
    withWord(words: string[]): Required<Filter> {
        const wanted = new Set(words);
        return {
            among: words.map(word => this.byWord.get(word)),
            passes: place => place.words.some(word => wanted.has(word)),
        };
    }

    withWordBegun(typed: string): Filter {
        return {
            among: this.vocabulary.begunBy(typed)?.map(word => this.byWord.get(word)),
            passes: place => place.words.some(word => word.startsWith(typed)),
        };
    }

    /** The places with the rarest piece of this text in a name. Undefined if the text is too short to have a piece. */
    mayHaveInName(text: string): Filter['among'] {
        const lists = piecesOf(text).map(piece => this.byPiece.get(piece));
        const rarest = minBy(lists, places => places.length);
        return rarest && [rarest];
    }

    private moveKeys(place: IndexedPlace, before: Keyed, after: Keyed): Pick<Keyed, 'tags' | 'words'> {
        this.byPiece.move(place, piecesOfNames(before), piecesOfNames(after));
        return {
            tags: this.byTag.move(place, before.tags, after.tags),
            words: this.byWord.move(place, before.words, after.words),
        };
    }
}
