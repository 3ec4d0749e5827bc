import {id, PAGE_SIZE, promoteFeatured, THIN_RESULT, withTypedFilters, type PlaceSearch} from '@sevenish/contract';
import {number, object, type InferType} from 'yup';
import type {Context} from '../../platform/context';
import {readCursor, writeCursor} from '../../platform/database/paging';
import type {JsonText} from '../../platform/http/endpoints';
import {cardPage} from '../places';
import {findBestRated} from './bestRated';
import {findLeftOut} from './leftOut';
import {findWhereToGo, findWhereToSearch} from './localityService';
import {isCitySized} from './lookups';
import {findNearest, type Found} from './nearest';
import type {Position} from './order';
import {currentIndex} from './placeIndex/indexService';
import {filterOf, isFiltered, questionOf, TEXT_FILTERS, unfiltered, type Question} from './question';

const cursorSchema = object({
    distance: number().min(0).required(),
    id: id().required(),
    score: number().min(1).max(5),
    level: number().integer().min(0).lessThan(TEXT_FILTERS.length).required(),
});

/** `level` says which of TEXT_FILTERS found them. */
type Matches = Found & {level: number};

const isByRating = ({search, chips}: Question) => withTypedFilters(search, chips).sort === 'rating';

async function findAt(
    context: Context,
    question: Question,
    level: number,
    count: number,
    after?: Position,
): Promise<Matches> {
    const filter = await filterOf(context, question, level);
    const find = isByRating(question) ? findBestRated : findNearest;
    const {hits, stoppedAt}: Found = filter
        ? await find(question.index, {box: question.search.bbox, filter, after, count})
        : {hits: []};
    // An approximate search that stops short gets no cursor.
    return {hits, stoppedAt: level === 0 ? stoppedAt : undefined, level};
}

/** Tries looser levels only while no place matches the words, even one that the filters hide. */
async function findFirstPage(context: Context, question: Question, count: number): Promise<Matches> {
    for (const level of TEXT_FILTERS.keys()) {
        const found = await findAt(context, question, level, count);
        const isAnswer =
            found.hits.length > 0 ||
            found.stoppedAt ||
            question.words.length === 0 ||
            (isFiltered(question) && (await findAt(context, unfiltered(question), level, 1)).hits.length > 0);
        if (isAnswer) {
            return found;
        }
    }
    return {hits: [], level: 0};
}

function findPage(context: Context, question: Question, count: number, after?: InferType<typeof cursorSchema>) {
    return after ? findAt(context, question, after.level, count, after) : findFirstPage(context, question, count);
}

async function explanationOf(context: Context, question: Question, {hits, level}: Matches, isWhole: boolean) {
    const places = hits.map(hit => hit.place);
    const isThin = isWhole && hits.length < THIN_RESULT && isFiltered(question) && isCitySized(question.search.bbox);
    return {
        goTo: await findWhereToGo(context, question, places),
        leftOut: isThin ? await findLeftOut(context, question, level, places) : undefined,
    };
}

/** Featured places are promoted after the page is cut, so paging loses and repeats nothing. */
export async function searchPlaces(context: Context, search: PlaceSearch): Promise<JsonText> {
    const {cursor, explain, limit = PAGE_SIZE.usual} = search;
    const after = cursor ? readCursor(cursorSchema, cursor) : undefined;
    const [index, now] = [await currentIndex(context), context.clock.now()];
    const asked = questionOf(index, search, now);
    const within = asked.where && (await findWhereToSearch(context, asked));
    const question = within ? questionOf(index, {...search, bbox: within.bbox, q: asked.where?.rest}, now) : asked;
    const matches = await findPage(context, question, limit + 1, after);

    const {hits, stoppedAt, level} = matches;
    const page = hits.slice(0, limit).map(hit => hit.place);
    const end = hits.length > limit ? hits[limit - 1] : stoppedAt;
    const results = {
        items: isByRating(question) ? page : promoteFeatured(page),
        nextCursor: end ? writeCursor({distance: end.distance, id: end.id, score: end.score, level}) : null,
        approximate: level > 0 && hits.length > 0,
        cut: stoppedAt !== undefined,
        within,
        ...(explain && !after && (await explanationOf(context, question, matches, !end))),
    };
    return cardPage(results, now, question.times.then);
}
