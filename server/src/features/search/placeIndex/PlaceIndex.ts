import {boxCenter, boxContains, metersBetween, type Box, type Point} from '@sevenish/contract';
import {quadtree} from 'd3-quadtree';
import {compact, uniq} from 'es-toolkit';
import {filterBy, NO_PLACE, type Filter} from '../filters';
import {inAll, inLists, type Lookup} from '../lookups';
import {Hit, HitQueue, type Position} from '../order';
import {visitInTurns} from '../visitInTurns';
import {distinctSlots, entryOf} from './entries';
import type {IndexedPlace} from './IndexedPlace';
import {nearestFirst} from './nearestFirst';
import {PlacesByKey, type Listing} from './PlacesByKey';
import {piecesOf, symbolsOf} from './searchableName';
import {Vocabulary} from './Vocabulary';

const UNLISTED: Listing = {entry: NaN, keys: []};

function listingsOf(slot: number, place?: IndexedPlace): Record<'tags' | 'words' | 'pieces', Listing> {
    if (!place) {
        return {tags: UNLISTED, words: UNLISTED, pieces: UNLISTED};
    }
    const entry = entryOf(slot, place);
    return {
        tags: {entry, keys: uniq(place.tags)},
        words: {entry, keys: uniq(place.words)},
        // The name itself has the symbols that folding drops.
        pieces: {entry, keys: piecesOf(place.joinedNames + symbolsOf(place.name).join(''))},
    };
}

function withAny(keys: string[], lists: PlacesByKey, keysOf: (place: IndexedPlace) => string[]): Filter {
    if (keys.length === 0) {
        return NO_PLACE;
    }
    const wanted = new Set(keys);
    return filterBy(place => keysOf(place).some(key => wanted.has(key)), inLists(lists.listsOf([...wanted])));
}

/** Every live place, by position, tag, word and piece of its name. */
export class PlaceIndex {
    readonly vocabulary = new Vocabulary();
    private readonly slotsById = new Map<string, number>();
    private readonly bySlot: (IndexedPlace | undefined)[] = [];
    /** Two for each slot. Reading them here is much faster than from the places, which are spread over the heap. */
    private readonly coordinates: number[] = [];
    private readonly byTag = new PlacesByKey();
    private readonly byWord = new PlacesByKey(word => this.vocabulary.add(word));
    private readonly byPiece = new PlacesByKey();
    private readonly tree = quadtree<IndexedPlace>()
        .x(place => place.lng)
        .y(place => place.lat)
        .cover(-180, -90)
        .cover(180, 90);

    /** This and `ids` include removed places. */
    get size(): number {
        return this.slotsById.size;
    }

    ids(): string[] {
        return [...this.slotsById.keys()];
    }

    get(id: string): IndexedPlace | undefined {
        return this.bySlot[this.slotsById.get(id) ?? this.size];
    }

    /** Those of these places that are live. */
    getAll(ids: string[]): IndexedPlace[] {
        return compact(ids.map(id => this.get(id)));
    }

    lookUp(box: Box, lookup: Lookup): IndexedPlace[] {
        const slots = distinctSlots(lookup.slotsIn(box)).filter(slot => boxContains(box, this.pointAt(slot)));
        return slots.map(slot => this.bySlot[slot]!);
    }

    /**
     * The places of `lookUp`, from the box's centre outward, after the cursor. Undefined if more than `most` are in or
     * just outside the box.
     */
    async lookUpInOrder(box: Box, lookup: Lookup, most: number, after?: Position): Promise<Iterable<Hit> | undefined> {
        const [slots, center] = [distinctSlots(lookup.slotsIn(box)), boxCenter(box)];
        if (slots.length > most) {
            return undefined;
        }
        const queue = new HitQueue(after);
        await visitInTurns(slots, slot => {
            // During a pause, a place may be removed or move away.
            // Comparing with undefined doesn't load the place, as `if (place)` would.
            const [place, point] = [this.bySlot[slot], this.pointAt(slot)];
            if (place !== undefined && boxContains(box, point)) {
                queue.add(new Hit(place, metersBetween(center, point)));
            }
        });
        return queue.take();
    }

    put(latest: IndexedPlace): void {
        const slot = this.slotsById.get(latest.id) ?? this.size;
        this.slotsById.set(latest.id, slot);
        if (this.bySlot[slot]?.lat !== latest.lat || this.bySlot[slot].lng !== latest.lng) {
            this.remove(latest.id);
        }
        const known = this.bySlot[slot];
        Object.assign(latest, this.relist(slot, known, latest));
        if (known) {
            // The tree keeps the same object, so that a search that has paused still finds it.
            Object.assign(known, latest);
        } else {
            this.bySlot[slot] = latest;
            this.coordinates.splice(2 * slot, 2, latest.lat, latest.lng);
            this.tree.add(latest);
        }
    }

    remove(id: string): void {
        const [slot, known] = [this.slotsById.get(id)!, this.get(id)];
        if (known) {
            this.relist(slot, known, undefined);
            this.bySlot[slot] = undefined;
            this.tree.remove(known);
        }
    }

    nearestFirst(box: Box, after?: Position): Generator<Hit, undefined> {
        return nearestFirst(this.tree, box, after);
    }

    /** Places with any of these tags. */
    withTag(tags: string[]): Filter {
        return withAny(tags, this.byTag, place => place.tags);
    }

    /** Places with any of these words. */
    withWord(words: string[]): Filter {
        return withAny(words, this.byWord, place => place.words);
    }

    withWordSoundingLike(typed: string[]): Filter {
        return this.withWord(this.vocabulary.soundingLike(typed));
    }

    withWordBegun(typed: string): Filter {
        const begun = this.vocabulary.begunBy(typed);
        return filterBy(
            place => place.words.some(word => word.startsWith(typed)),
            begun && inLists(this.byWord.listsOf(begun)),
        );
    }

    /** Undefined if the text is too short to look up. */
    mayHaveInName(text: string): Lookup | undefined {
        return inAll(this.byPiece.listsOf(piecesOf(text)).map(entries => inLists([entries])));
    }

    private pointAt(slot: number): Point {
        return {lat: this.coordinates[2 * slot]!, lng: this.coordinates[2 * slot + 1]!};
    }

    private relist(slot: number, before?: IndexedPlace, after?: IndexedPlace): Pick<IndexedPlace, 'tags' | 'words'> {
        const [from, to] = [listingsOf(slot, before), listingsOf(slot, after)];
        this.byPiece.move(from.pieces, to.pieces);
        return {tags: this.byTag.move(from.tags, to.tags), words: this.byWord.move(from.words, to.words)};
    }
}
