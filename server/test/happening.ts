import {randomUUID} from 'node:crypto';
import {boxAround, type PostForm, type SponsoredCardForm} from '@sevenish/contract';
import {createPost} from '../src/features/happening/posts/postingService';
import {saveSponsoredCard} from '../src/features/happening/sponsored/sponsoredCardService';
import type {NewPlaceRow} from '../src/features/places/editing/editQueries';
import type {PlaceRow} from '../src/features/places/tables';
import {localDay} from '../src/platform/time/localDay';
import {addPerson, MODERATOR} from './people';
import {addArea, addPlace, TOWN_CENTER} from './places';
import type {TestServer} from './server';

type Server = Pick<TestServer, 'context' | 'url'>;

/** A Premium place with an owner of its own. */
export async function addPremiumPlace(server: Server, fields: Partial<NewPlaceRow> = {}) {
    const owner = await addPerson(server, 'Olga Owner');
    return {...(await addPlace(server, {tier: 'premium', ownerUserId: owner.id, ...fields})), owner};
}

/** The same, alone in a new area, whose name is `area`. */
export async function addLonePremiumPlace(server: Server, point = TOWN_CENTER) {
    const {id, name} = await addArea(server, {name: randomUUID(), bbox: boxAround(point, 1, 1)});
    return {area: name, premiumPlace: await addPremiumPlace(server, {...point, areaId: id})};
}

/** Unless told otherwise, a special for all of the place's today. The place needs an owner and the Premium tier. */
export function addPost({context}: Server, place: PlaceRow, fields: Partial<PostForm> = {}) {
    const {date} = localDay(place.timeZone, context.clock.now());
    const post = {restaurantId: place.id, kind: 'special', title: '$2 tacos', date, ...fields} as const;
    return createPost(context, {id: place.ownerUserId!}, post);
}

/** Unless told otherwise, for today alone and in the place's own area. */
export async function addSponsoredCard({context}: Server, place: PlaceRow, fields: Partial<SponsoredCardForm> = {}) {
    const {date} = localDay(place.timeZone, context.clock.now());
    const card = {restaurantId: place.id, areaId: place.areaId!, headline: 'A counter for eight'};
    return (await saveSponsoredCard(context, MODERATOR, {...card, startDate: date, endDate: date, ...fields})).card;
}
