import {calendarDate, choice, id, instant, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import {readPage, type PageOrder} from '../../platform/database/paging';
import type {Query} from '../../platform/database/types';

export type ContentType = 'rating' | 'photo' | 'post';

export interface Authored {
    id: string;
    authorId: string | null;
    authorName: string | null;
}

interface Source {
    table: string;
    author: string;
    words: string;
    /** What waits for a moderator is neither published nor hidden, and stays in its queue. */
    published: string;
    hidden: string;
    /** Matches the index that already serves this list for a place. */
    order: PageOrder['columns'];
}

const SOURCES: Record<ContentType, Source> = {
    rating: {
        table: 'ratings',
        author: 'userId',
        words: 'item.text',
        published: 'not item.hidden',
        hidden: 'item.hidden and not item.held',
        order: {'item.updatedAt': instant(), 'item.id': id()},
    },
    photo: {
        table: 'photos',
        author: 'uploaderId',
        words: 'null',
        published: `item.state = 'approved'`,
        hidden: `item.rejection_reason = 'reported'`,
        order: {'item.source': choice(['owner', 'community']), 'item.approvedAt': instant(), 'item.id': id()},
    },
    post: {
        table: 'posts',
        author: 'authorId',
        words: 'item.title, item.body',
        published: `item.state = 'live'`,
        hidden: `item.state = 'hidden'`,
        order: {'item.lastDate': calendarDate(), 'item.id': id()},
    },
};

export function contentOf<Row>(db: Knex, type: ContentType, restaurantId: string | null): Query<Row & Authored> {
    const {table, author} = SOURCES[type];
    return db(`${table} as item`)
        .leftJoin('users as author', 'author.id', `item.${author}`)
        .where('item.restaurantId', restaurantId)
        .select('item.*', 'author.id as authorId', 'author.displayName as authorName');
}

export interface ContentSearch extends Paging {
    type: ContentType;
    restaurantId: string;
    hidden: boolean;
    /** Searched for in the item's text and its author's name. */
    text?: string;
}

export function searchContent<Row>(db: Knex, search: ContentSearch): Promise<Page<Row & Authored>> {
    const {words, published, hidden, order} = SOURCES[search.type];
    const items = contentOf<Row>(db, search.type, search.restaurantId).whereRaw(search.hidden ? hidden : published);
    if (search.text) {
        items.whereRaw(`strpos(lower(concat_ws(' ', author.display_name, ${words})), lower(?)) > 0`, [search.text]);
    }
    return readPage(items, {direction: 'desc', columns: order}, search);
}
