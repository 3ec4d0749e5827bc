import {nearbySearchBox} from '@sevenish/contract';
import type {Tour} from '.';
import {fromNow} from '../../src/platform/time/fromNow';
import {TOWN_CENTER} from '../places';
import {planOf} from '../plans';

export async function rememberAndSuggest({server, call, ana, premiumPlace, placeIds, regularIds}: Tour) {
    const [lastMeal] = (await ana.call('listPlans', {past: true, limit: 1})).items;
    await call('getRatingPrompt');
    await call('dismissRatingPrompt', {id: lastMeal!.id});
    await call('getPlaceMemories', {id: premiumPlace.id});
    await call('getFriendStars');

    const bbox = nearbySearchBox(TOWN_CENTER);
    const friendIds = regularIds.slice(0, 11);
    const date = fromNow(server.context, {days: 2}).toISOString().slice(0, 10);
    await call('getGroupSuggestions', {date, time: '19:00', bbox, friendIds, needs: {amenities: ['vegan']}});
    const {id} = await ana.call('createPlan', planOf(server, [], [], {restaurantIds: placeIds.slice(0, 2), friendIds}));
    await call('getPlanSuggestions', {id, bbox});
    await ana.call('cancelPlan', {id});
    await ana.call('leavePlan', {id});
}
