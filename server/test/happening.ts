import type {PostForm, SponsoredCardForm} from '@sevenish/contract';
import type {Context} from '../src/context';
import {localDay} from '../src/features/happening/localDay';
import {createPost} from '../src/features/happening/posting';
import {saveSponsoredCard} from '../src/features/happening/sponsoredCards';
import type {Restaurant} from '../src/features/restaurants/restaurants';

interface Server {
    context: Context;
}

/** Unless told otherwise, a special for all of the venue's today. The place needs an owner and the Premium tier. */
export function addPost({context}: Server, place: Restaurant, fields: Partial<PostForm> = {}) {
    const {date} = localDay(place.timeZone, context.clock.now());
    const post = {restaurantId: place.id, kind: 'special', title: '$2 tacos', date, ...fields} as const;
    return createPost(context, {id: place.ownerUserId!}, post);
}

/** Unless told otherwise, for today alone and in the place's own area. */
export function addSponsoredCard({context}: Server, place: Restaurant, fields: Partial<SponsoredCardForm> = {}) {
    const {date} = localDay(place.timeZone, context.clock.now());
    const card = {restaurantId: place.id, areaId: place.areaId!, headline: 'A counter for eight'};
    return context.db.transaction(trx => saveSponsoredCard(trx, {...card, startDate: date, endDate: date, ...fields}));
}
