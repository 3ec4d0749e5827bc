import {boxCenter, MIN_SUGGESTION_LENGTH, type AddressSuggestion, type InputOf, type Page} from '@sevenish/contract';
import {partition, uniqBy} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import {nameKey} from '../../platform/text/foldName';
import {listAreas} from '../areas';
import {knownAddresses} from './addressQueries';

const MOST_ADDRESSES = 5;
const MOST_AREAS = 2;

type Query = InputOf<'suggestAddresses'>;

const countLookUp = defineLimit({
    name: 'address suggestions',
    times: 600,
    perSeconds: 600,
    message: 'That was a lot of addresses. Please try again in ten minutes.',
});

async function geocoded({geocoder, log}: Context, query: Query): Promise<AddressSuggestion[]> {
    try {
        const found = (await geocoder?.suggest({...query, limit: MOST_ADDRESSES})) ?? [];
        return found.map(({address, ...rest}) => ({kind: 'address', label: address, ...rest}));
    } catch {
        // The error is left out, since it may quote what was typed.
        log.warn('The geocoder did not answer');
        return [];
    }
}

export async function suggestAddresses(context: Context, actor: Actor, query: Query): Promise<Page<AddressSuggestion>> {
    const {q, bbox} = query;
    if (q.length < MIN_SUGGESTION_LENGTH) {
        return {items: [], nextCursor: null};
    }
    await countLookUp(context, actor.id);
    const [known, found, areas] = await Promise.all([
        knownAddresses(context, q, bbox),
        geocoded(context, query),
        listAreas(context.db, {q: q.split(',').at(-1)?.trim() || q, limit: MOST_AREAS}),
    ]);
    const [exact, rough] = partition(known, suggestion => suggestion.kind === 'address');
    const addresses = uniqBy([...exact, ...found, ...rough], ({label, locality}) => nameKey(`${label} ${locality}`));
    const towns = areas.items.map(area => ({
        kind: 'area' as const,
        label: area.name,
        locality: null,
        ...boxCenter(area.bbox),
    }));
    return {items: [...addresses.slice(0, MOST_ADDRESSES), ...towns], nextCursor: null};
}
