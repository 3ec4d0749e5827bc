import type {InputOf, OutputOf} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import {requireArea} from '../areas';
import {cardsByIds} from '../places';
import {currentIndex} from '../search';
import {findCandidates, type Inquiry} from './candidateQueries';
import {nameFilters} from './nameFilters';
import {judge, type Verdict} from './verdicts';

// The largest import, five times over.
const countBatch = defineLimit({
    name: 'place matches',
    times: 500,
    perSeconds: 3600,
    message: 'That was a lot of places to look for. Please try again in an hour.',
});

export async function matchPlaces(
    context: Context,
    actor: Actor,
    {area, items}: InputOf<'matchPlaces'>,
): Promise<OutputOf<'matchPlaces'>> {
    await countBatch(context, actor.id);
    const {bbox: wholeArea} = await requireArea(context.db, {name: area});
    const index = await currentIndex(context);
    const inquiries = items.map((item): Inquiry & Verdict => ({
        ...item,
        box: item.bbox ?? wholeArea,
        filters: nameFilters(index, item.name),
        match: 'none',
        places: [],
    }));

    for (const attempt of [0, 1]) {
        const open = inquiries.filter(({match, filters}) => match === 'none' && filters[attempt]);
        const found = open.length > 0 ? await findCandidates(context, index, open, attempt) : [];
        open.forEach((inquiry, at) => Object.assign(inquiry, judge(inquiry, found[at]!)));
    }

    const cards = await cardsByIds(context, uniq(inquiries.flatMap(({places}) => places.map(({id}) => id))));
    return {
        items: inquiries.map(({match, places}) => {
            const stillLive = compact(places.map(({id}) => cards.get(id)));
            return {match: stillLive.length > 0 ? match : 'none', places: stillLive};
        }),
    };
}
