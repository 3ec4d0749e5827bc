import {consoleRoutes} from '../../server/src/console/routes';
import {replyToRating} from '../../server/src/features/ratings';
import {saveSurvey} from '../../server/src/features/surveys/ownerService';
import {connectAs} from '../../server/test/chat';
import {addPost, addSponsoredCard} from '../../server/test/happening';
import {addPerson} from '../../server/test/people';
import {cameraPhoto, decidePhotos} from '../../server/test/photos';
import {addArea, addPlace, metersNorth, TOWN} from '../../server/test/places';
import {axeOn} from '../support/axe';
import {expect, test} from '../support/browser';
import {finishLoading, follow, press, signInToConsole, startModerating} from '../support/console';

const MARKUP = `"'></textarea></title><mark>&amp;`;

/** Puts markup in everything that the console shows. Gives an id for each kind of page, by its path's segment. */
async function fillWithMarkup(server, owner) {
    const diner = await addPerson(server, MARKUP);
    const area = await addArea(server, {...TOWN, name: MARKUP});
    const named = {name: MARKUP, address: MARKUP};
    const place = await addPlace(server, {...named, ownerUserId: owner.id, tier: 'premium'});
    const twin = await addPlace(server, {...named, possibleDuplicateOf: place.id});
    const added = await diner.call('addRestaurant', {...named, ...metersNorth(9), cuisines: ['deli'], priceLevel: 1});
    await diner.call('suggestEdit', {id: place.id, name: `New ${MARKUP}`, ...metersNorth(30), note: MARKUP});
    await diner.call('claimRestaurant', {id: twin.id, name: MARKUP, role: MARKUP, businessEmail: "o'hara&lt@owl.test"});

    const upload = async () => diner.call('uploadPhoto', {restaurantId: place.id, photo: await cameraPhoto()});
    const {reviewId, decidedIds} = await decidePhotos(server, await upload());
    await upload();
    const thread = await diner.call('startConversation', {restaurantId: place.id});
    const message = await (await connectAs(server, diner)).say(thread.id, MARKUP);
    const {mine: rating} = await diner.call('rateRestaurant', {id: place.id, stars: 2, text: MARKUP});
    await diner.call('rateRestaurant', {id: twin.id, stars: 2, text: `Holy shit ${MARKUP}`});
    const post = await addPost(server, place, {title: MARKUP, body: MARKUP, repeatsUntil: '2027-06-01'});
    const card = await addSponsoredCard(server, place, {headline: MARKUP});
    await saveSurvey(server.context, owner, place.id, Array(3).fill({prompt: MARKUP, choices: [MARKUP, 'No']}));

    const critic = await addPerson(server);
    const {mine: answered} = await critic.call('rateRestaurant', {id: place.id, stars: 4, text: MARKUP});
    await replyToRating(server.context, owner, {restaurantId: place.id, ratingId: answered.id, text: MARKUP});
    for (const [targetType, targetId] of Object.entries({
        rating: rating.id,
        photo: decidedIds[0],
        post: post.id,
        ad: card.id,
        user: diner.id,
    })) {
        await critic.call('sendReport', {targetType, targetId, reason: 'other', note: MARKUP});
    }
    expect(message.type).toBe('ack');
    return {
        my: place.id,
        places: place.id,
        reviews: reviewId,
        additions: added.id,
        accounts: diner.id,
        areas: area.id,
        sponsored: card.id,
        posts: post.id,
        ratings: answered.id,
        inbox: thread.id,
    };
}

/** Signs in as someone who both moderates and owns, and gives the address of every page. */
async function openEverything(server, page) {
    server.clock.set('2027-01-15T17:00:00Z');
    const owner = await addPerson(server, MARKUP);
    const ids = await fillWithMarkup(server, owner);
    const free = await addPlace(server, {name: MARKUP, ownerUserId: owner.id, tier: 'free'});
    await startModerating(page, server, owner.email);
    await follow(page, 'Reports');
    await press(page, 'Hide rating');
    await page.goto(`${server.url}/console/my/${ids.my}/photos`);
    await page
        .getByLabel('Add a photo')
        .setInputFiles({name: 'room.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto()});
    await press(page, 'Upload');
    await expect(page.getByAltText('Header 1')).toHaveJSProperty('naturalWidth', 640);

    const paths = consoleRoutes
        .filter(({method, path}) => method === 'GET' && !path.endsWith('.jpg'))
        .map(({path}) => path.replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${ids[kind]}`));
    return [...paths, `/console/my/${free.id}`, `/console/my/${free.id}/posts`].map(
        path => `${server.url}${path}?place=${ids.my}`,
    );
}

test('markup typed into every field stays text on every page', async ({server, page}) => {
    async function expectText(url) {
        expect(await page.locator('mark').count(), url).toBe(0);
        const shown = await page.locator('html').textContent();
        expect(shown.replaceAll(MARKUP, ''), url).not.toMatch(/mark(>|&gt;)/);
    }

    for (const url of await openEverything(server, page)) {
        expect([200, 403], url).toContain((await page.goto(url)).status());
        await expectText(url);
        const fields = page.locator('main :is(input:not([type]), [type=tel], [type=search], textarea):visible');
        const typed = await fields.count();
        if (typed > 0) {
            await fields.evaluateAll((all, text) => all.forEach(field => (field.value = text)), MARKUP);
            await Promise.all([page.waitForEvent('load'), fields.first().evaluate(({form}) => form.requestSubmit())]);
            await expectText(url);
            if (await page.locator('.refused').count()) {
                // A form with rows may have gained an empty one.
                const kept = await fields.evaluateAll(all => all.map(({value}) => value).filter(Boolean));
                expect(kept, url).toEqual(Array(typed).fill(MARKUP));
            }
        }
    }
    await page.goto(`${server.url}/console/log`);
    await expect(page.getByRole('link', {name: MARKUP, exact: true})).toHaveCount(3);
});

test('every page is accessible and fits, on a light desktop and on a dark phone', async ({server, page}) => {
    test.slow();
    async function inspect() {
        for (const [colorScheme, width] of Object.entries({dark: 320, light: 1280})) {
            await page.emulateMedia({colorScheme});
            await page.setViewportSize({width, height: 800});
            await page.waitForFunction(wanted => innerWidth === wanted, width);
            await finishLoading(page);
            const {violations} = await (await axeOn(page)).analyze();
            const found = violations.map(({id, nodes}) => `${id}: ${nodes.map(({target}) => target).join(', ')}`);
            expect.soft(found, `${page.url()} in ${colorScheme}`).toEqual([]);
            expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBe(width);
        }
    }

    await signInToConsole(page, server, 'diner@sevenish.test');
    await inspect();
    await follow(page, 'Use another address');
    await inspect();
    for (const url of [...(await openEverything(server, page)), `${server.url}/console/places/7`]) {
        await page.goto(url);
        await inspect();
    }
    await page.goto(`${server.url}/console/areas/new`);
    await press(page, 'Save area');
    await expect(page.getByLabel('Name')).toBeFocused();
    await inspect();
});
