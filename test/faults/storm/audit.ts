import assert from 'node:assert/strict';
import {PHOTO_SIZES} from '@sevenish/contract';
import {meanBy} from 'es-toolkit';
import sharp from 'sharp';
import {mediaKey} from '../../../server/src/features/photos/files';
import {TOWN} from '../../../server/test/places';
import type {Cluster} from './cluster';
import type {Crowd} from './crowd';

// Each compares what is stored, and what is served, with what the phones were told.

export async function auditMessages({db}: Cluster, {phones}: Crowd) {
    for (const phone of phones) {
        for (const [conversationId, thread] of phone.threads) {
            const stored = await db('messages').where({conversationId}).orderBy('seq');
            const own = stored.filter(({senderId}) => senderId === phone.person.id);
            assert.deepEqual(
                own.map(({clientId, body}) => ({clientId, conversationId, body})),
                phone.written.filter(message => message.conversationId === conversationId),
            );
            assert.deepEqual(thread, new Map(stored.map(({id, body}, index) => [index + 1, {id, body}])));
            const {unreadCount} = await phone.insist('getConversation', {id: conversationId});
            assert.equal(unreadCount, stored.length - own.length);
        }
    }
}

export async function auditRatings({db}: Cluster, {phones: [phone], placeIds, acknowledged}: Crowd) {
    const stored = await db('ratings');
    assert.deepEqual(
        new Map(stored.map(row => [`${row.userId} ${row.restaurantId}`, row.stars])),
        acknowledged.ratings,
    );
    const {items: cards} = await phone.insist('searchRestaurants', {bbox: TOWN.bbox});
    for (const id of placeIds) {
        const ratings = stored.filter(({restaurantId}) => restaurantId === id);
        for (const {ratingAvg, ratingCount} of [
            cards.find(card => card.id === id),
            await phone.insist('getRestaurant', {id}),
        ]) {
            const average = meanBy(ratings, ({stars}) => stars) || 0;
            assert.equal(ratingCount, ratings.length);
            assert.ok(Math.abs(ratingAvg - average) < 1e-9, `An average of ${average} shows as ${ratingAvg}`);
        }
    }
}

export async function auditVotes({db}: Cluster, {acknowledged}: Crowd) {
    const stored = await db('planVotes').join('planVoters', 'planVoters.id', 'voterId');
    assert.equal(stored.length, acknowledged.votes.size);
    assert.deepEqual(new Map(stored.map(row => [`${row.userId} ${row.restaurantId}`, row.vote])), acknowledged.votes);
}

export async function auditPhotos({db, context}: Cluster, {acknowledged}: Crowd) {
    const stored = await db('photos').orderBy('id');
    assert.deepEqual(
        stored.map(({id}) => id),
        acknowledged.photoIds.toSorted(),
    );
    const removals = JSON.stringify(await db('graphile_worker._private_jobs').pluck('payload'));
    for (const {key} of stored) {
        assert.ok(!removals.includes(key), `The files of ${key} are due to be removed`);
        for (const size of PHOTO_SIZES) {
            const bytes = await context.media.get(mediaKey(key, size));
            assert.ok(bytes, `${key} lacks its ${size} file`);
            await assert.doesNotReject(sharp(bytes).raw().toBuffer());
        }
    }
}
