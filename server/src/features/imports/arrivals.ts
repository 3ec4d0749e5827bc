import {randomUUID} from 'node:crypto';
import {metersBetween, type Point} from '@sevenish/contract';
import {orderBy} from 'es-toolkit';
import {areNamesakes, LIKENESS, likenessOf, Lookalikes, type Listing, type Neighbour} from '../places';
import type {SourcePlace} from './sourcePlace';

/** A row of the file, with the place that it is stored as. */
export interface Placed {
    sourcePlace: SourcePlace;
    restaurantId: string;
}

/** A row that its source didn't have before. */
export interface Arrival extends Placed {
    outcome: 'added' | 'merged' | 'held' | 'doubtful';
    possibleDuplicateOf?: string;
}

interface Pair<Other> {
    sourcePlace: SourcePlace;
    other: Other;
    likeness: number;
    meters: number;
}

// Node builds a UUID from about twenty strings. `toLowerCase` flattens them into one, at an eighth of the memory.
const newId = () => randomUUID().toLowerCase();

const likeliestFirst = <Other>(pairs: Pair<Other>[]) => orderBy(pairs, ['likeness', 'meters'], ['desc', 'asc']);

function pairsOf<Other>(sourcePlace: SourcePlace, others: Other[], listingOf: (other: Other) => Listing & Point) {
    const pairs = others.map(other => ({
        sourcePlace,
        other,
        likeness: likenessOf(sourcePlace.details, listingOf(other)),
        meters: metersBetween(sourcePlace, listingOf(other)),
    }));
    return likeliestFirst(pairs.filter(pair => pair.likeness >= LIKENESS.doubtful));
}

/** A moderator has yet to see a diner's addition, and may have had a reason to hide a place. */
const takesMerges = ({status, source}: Neighbour) => status === 'live' || (status === 'pending' && source !== null);

const detailsOf = ({sourcePlace}: Placed) => sourcePlace.details;

/** When several rows surely match a stored place, only the best is merged. The others may be nearby branches. */
function mergeWithStored(pairs: Pair<Neighbour>[], spokenFor: Set<string>): Map<SourcePlace, Arrival> {
    const merged = new Map<SourcePlace, Arrival>();
    const sure = pairs.filter(({likeness, other}) => likeness >= LIKENESS.sure && takesMerges(other));
    for (const {sourcePlace, other} of orderBy(likeliestFirst(sure), [pair => pair.other.status], ['asc'])) {
        if (!merged.has(sourcePlace) && !spokenFor.has(other.id)) {
            merged.set(sourcePlace, {sourcePlace, restaurantId: other.id, outcome: 'merged'});
            spokenFor.add(other.id);
        }
    }
    return merged;
}

/** The live places from other sources that surely match closed rows which this source never listed as open. */
export function findClosedElsewhere(closedDown: SourcePlace[], neighbours: Neighbour[], ownIds: string[]): Arrival[] {
    const live = new Lookalikes(
        neighbours.filter(({status}) => status === 'live'),
        place => place,
    );
    const pairs = closedDown.flatMap(row => pairsOf(row, live.of(row.details), place => place).slice(0, 1));
    return [...mergeWithStored(pairs, new Set(ownIds)).values()];
}

/** A possible duplicate of another source's place waits for a moderator. Within one file it is only flagged. */
function arrive(sourcePlace: SourcePlace, rival: Neighbour | undefined, twins: Pair<Placed>[]): Arrival {
    if (twins[0] && twins[0].likeness >= LIKENESS.sureWithinSource) {
        return {sourcePlace, restaurantId: twins[0].other.restaurantId, outcome: 'merged'};
    }
    const twin = twins.find(
        ({likeness, other}) => likeness >= LIKENESS.sure || areNamesakes(sourcePlace, other.sourcePlace),
    );
    return {
        sourcePlace,
        restaurantId: newId(),
        outcome: rival ? 'held' : sourcePlace.standing === 'doubtful' ? 'doubtful' : 'added',
        possibleDuplicateOf: rival?.id ?? twin?.other.restaurantId,
    };
}

/** Decides which of a file's new rows are places that are stored already, or that its other rows describe. */
export function sortArrivals(fresh: SourcePlace[], known: Placed[], neighbours: Neighbour[]): Arrival[] {
    const spokenFor = new Set(known.map(placed => placed.restaurantId));
    const stored = new Lookalikes(
        neighbours.filter(({id}) => !spokenFor.has(id)),
        place => place,
    );
    const pairs = fresh.map(sourcePlace => pairsOf(sourcePlace, stored.of(sourcePlace.details), place => place));
    const merged = mergeWithStored(pairs.flat(), spokenFor);

    const inFile = new Lookalikes<Placed>([...known, ...merged.values()], detailsOf);
    return fresh.map((sourcePlace, index) => {
        let arrival = merged.get(sourcePlace);
        if (!arrival) {
            const rival = pairs[index]!.find(({other}) => !spokenFor.has(other.id))?.other;
            arrival = arrive(sourcePlace, rival, pairsOf(sourcePlace, inFile.of(sourcePlace.details), detailsOf));
            inFile.add(arrival);
        }
        return arrival;
    });
}
