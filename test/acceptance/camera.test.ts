import express from 'express';
import {addPerson} from '../../server/test/people';
import {addPlace} from '../../server/test/places';
import {startTestServer} from '../../server/test/server';
import {expect, servingPhones, test as base} from '../support/browser';
import {createLiveCamera, PLAYLIST_PATH} from '../support/liveCamera';

const test = base.extend({
    camera: ({}, provide) => provide(createLiveCamera(3)),

    async server({camera}, provide) {
        const options = servingPhones();
        const front = app => express().use(camera.routes, options.front(app));
        const server = await startTestServer({...options, front});
        await provide(server);
        await server.stop();
    },
});

/** Runs in the page. */
function pictureOf(video: HTMLVideoElement): string {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').drawImage(video, 0, 0);
    return canvas.toDataURL();
}

test('a live HLS stream plays, and is unavailable once it stalls or dies', async ({server, camera, openPhone}) => {
    const owner = await addPerson(server);
    const cameraStreamUrl = server.url + PLAYLIST_PATH;
    const place = await addPlace(server, {tier: 'premium', ownerUserId: owner.id, cameraStreamUrl});
    const phone = await openPhone(await addPerson(server));
    const video = phone.screen.locator('video');
    const live = phone.screen.getByText('Live', {exact: true});
    const unavailable = phone.screen.getByText('Live view unavailable');
    const often = {intervals: [50]};

    await phone.jumpTo({route: 'Places/Show', params: {placeId: place.id}});
    await phone.screen.getByRole('button', {name: /^Live camera/}).click();
    await expect(live).toBeVisible();
    await expect(video).toHaveJSProperty('videoWidth', 128);

    await test.step('frames advance into what is filmed after the player joined', async () => {
        await expect.poll(() => video.evaluate(player => player.currentTime), often).toBeGreaterThan(0.2);
        const first = await video.evaluate(pictureOf);
        camera.seconds = 8;
        await video.evaluate(player => (player.playbackRate = 4));
        await expect.poll(() => video.evaluate(player => player.currentTime), often).toBeGreaterThan(6);
        expect(await video.evaluate(pictureOf)).not.toBe(first);
        expect(await video.evaluate(player => player.getVideoPlaybackQuality().totalVideoFrames)).toBeGreaterThan(15);
    });

    await test.step('a playlist that stops growing raises no error, but is given up after 15 seconds', async () => {
        await expect
            .poll(() => video.evaluate(player => player.readyState < player.HAVE_FUTURE_DATA), often)
            .toBe(true);
        await expect(live).toBeVisible();
        await phone.clock.fastForward(15_000);
        await expect(unavailable).toBeVisible();
    });

    await test.step('Try again plays it, until the camera stops answering', async () => {
        await phone.screen.getByRole('button', {name: 'Try again'}).click();
        await expect(live).toBeVisible();
        camera.dead = true;
        await expect(unavailable).toBeVisible();
    });
});
