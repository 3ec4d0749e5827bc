import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPair, connectAs} from '../../../test/chat';
import {signInModerator, submit} from '../../../test/console';
import {addPost} from '../../../test/happening';
import {addPerson} from '../../../test/people';
import {cameraPhoto, decidePhotos} from '../../../test/photos';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {hideTarget} from '../../features/reports/unreported';

const server = await startTestServer({now: '2027-01-07T17:00:00Z'});
after(server.stop);
const [dana, eli] = [await signInModerator(server), await signInModerator(server)];
const [owner, diner, reader] = [await addPerson(server), await addPerson(server, 'Tobias'), await addPerson(server)];

const listed = () => dana.page.querySelectorAll('[name=item]').map(field => field.getAttribute('value'));

async function fixture() {
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'premium'});
    const {id} = place;
    return {
        place,
        at: list => `/console/places/${id}/${list}`,
        rate: async (text, by = diner) => (await by.call('rateRestaurant', {id, stars: 1, text})).mine,
        upload: async () => diner.call('uploadPhoto', {restaurantId: id, photo: await cameraPhoto()}),
        countSeen: async list => (await reader.call(list, {id})).items.length,
    };
}

test('an unreported rating, photo or post is hidden and restored, each time by one of two moderators', async () => {
    const {place, at, rate, upload, countSeen} = await fixture();
    await rate('Buy watches');
    await decidePhotos(server, await upload());
    await addPost(server, place);

    for (const [type, list, author] of [
        ['rating', 'listRatings', diner],
        ['photo', 'listPlacePhotos', diner],
        ['post', 'listComingPosts', owner],
    ]) {
        for (const [query, button, verb, left] of [
            ['', 'Hide', 'Hid', 0],
            ['?hidden=yes', 'Restore', 'Restored', 1],
        ]) {
            await Promise.all([dana, eli].map(moderator => moderator.open(at(`${type}s${query}`))));
            await Promise.all([submit(dana, button), submit(eli, button)]);
            const action = `${verb} a ${type}`;
            assert.deepEqual([dana.status, eli.status].sort(), [200, 409], action);
            assert.deepEqual([await countSeen(list), listed()], [left, []], action);
            const logged = server.db('moderationLog').where({action, restaurantId: place.id});
            assert.deepEqual(await logged.pluck('person_id'), [author.id]);
        }
    }
});

test('hiding closes the reports that wait, and what was hidden can be restored among the decided ones', async () => {
    const {at, rate, upload, countSeen} = await fixture();
    await reader.call('sendReport', {targetType: 'rating', targetId: (await rate('Buy watches')).id, reason: 'spam'});
    await decidePhotos(server, await upload());
    await eli.open('/console/reports');
    for (const list of ['ratings', 'photos']) {
        await server.advance({minutes: 1});
        await dana.open(at(list));
        await submit(dana, 'Hide');
    }
    await submit(eli, 'Dismiss');
    assert.equal(eli.status, 409);

    await eli.open('/console/reports/decided');
    assert.match(eli.text, /Photo Hidden\s+Noticed by a moderator.*Rating Hidden\s+1 report/s);
    await dana.open(eli.page.querySelector('.copy img').getAttribute('src'));
    assert.equal(dana.status, 200);
    await submit(eli, 'Restore photo');
    assert.equal(await countSeen('listPlacePhotos'), 1);
});

test('its author can’t bring a hidden rating back, and a moderator’s restoring ends every decision on it', async () => {
    const {place, at, rate} = await fixture();
    const rateAfresh = () => diner.call('removeRating', {id: place.id}).then(() => rate('Fine'));
    await rate('Buy watches');
    await dana.open(at('ratings'));
    await submit(dana, 'Hide');
    await dana.open(at('ratings?hidden=yes'));
    assert.equal((await rate('Buy more watches')).state, 'held');
    await submit(dana, 'Restore');
    assert.match(dana.text, /Its author has changed it since/);

    await eli.open('/console/held');
    await submit(eli, 'Keep hidden');
    await dana.open(at('ratings?hidden=yes'));
    await submit(dana, 'Restore');
    assert.equal((await rateAfresh()).state, 'shown');

    await dana.open(at('ratings'));
    await submit(dana, 'Hide');
    assert.equal((await rateAfresh()).state, 'held');
});

test('nothing that waits, is elsewhere or is private can be listed or hidden', async () => {
    const [{place, at, rate, upload}, elsewhere] = [await fixture(), await fixture()];
    const {ben, id} = await addPair(server);
    const message = await (await connectAs(server, ben)).say(id, 'Between us');
    const others = [await rate('Holy shit'), await elsewhere.rate('Fine'), await upload(), message];
    await decidePhotos(server, {...(await upload()), rejection: 'privacy'});
    await addPost(server, place, {title: 'Shit-hot wings'});
    for (const list of ['ratings', 'photos', 'posts'].flatMap(name => [name, `${name}?hidden=yes`])) {
        await dana.open(at(list));
        assert.deepEqual([dana.status, listed()], [200, []], list);
    }

    await rate('Fine', reader);
    await dana.open(at('ratings'));
    for (const other of others) {
        await submit(dana, 'Hide', {item: other.id});
        assert.equal(dana.status, 409);
    }
    const target = {targetType: 'message', targetId: message.id};
    await assert.rejects(
        server.db.transaction(trx => hideTarget(server.context, trx, target)),
        {code: 'CONFLICT'},
    );
});

test('ratings come in pages, latest first, and are found by their words or their author', async () => {
    const {place, at, rate} = await fixture();
    const spam = await rate('Watches at 90% off');
    await server.db.raw(
        `with people as (
            insert into users (email, display_name, birth_date, created_at)
            select n || '@sevenish.test', 'Diner', '1990-01-01', now() from generate_series(1, 30) as n returning id
        )
        insert into ratings (restaurant_id, user_id, stars, created_at, updated_at)
        select ?, id, 4, '2027-02-01', '2027-02-01' from people`,
        [place.id],
    );
    await dana.open(`/console/places/${place.id}`);
    await dana.open(dana.page.querySelector('.tabs [href$=ratings]').getAttribute('href'));
    assert.equal(listed().length, 30);
    await dana.press('Next page');
    assert.deepEqual(listed(), [spam.id]);
    for (const text of ['WATCH', 'tobi', '%25']) {
        await dana.open(at(`ratings?text=${text}`));
        assert.deepEqual(listed(), [spam.id], text);
    }
});
