import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {despiteOutages} from '../../../bench/harness/patience';
import {beginSignIn} from '../../../dev/signIn/walkSignIn';
import {addPair, connectAs} from '../../../server/test/chat';
import {createClient} from '../../../server/test/client';
import {addPerson, newAddress} from '../../../server/test/people';
import {cameraPhoto} from '../../../server/test/photos';
import {TOWN} from '../../../server/test/places';
import {signInPatiently} from '../harness/signIn';
import {GEOCODED_STREET, type Cluster} from './cluster';
import type {Crowd} from './crowd';

// Each of these stalls one service until a server has given up on it, and then shows that its work is taken up again.

async function stallSmtp(cluster: Cluster, {until}: Crowd) {
    const {lines, inbox} = cluster;
    lines.smtp.stall();
    const to = await cluster.queueMail();
    const {browser} = await beginSignIn(cluster.url, 'email');
    await browser.press('Send me a code', {email: newAddress()});
    assert.equal(browser.status, 503);
    assert.equal(inbox.latestTo(to), undefined);

    lines.smtp.mend();
    await signInPatiently({url: cluster.url, inbox});
    await until(() => inbox.latestTo(to));
}

async function stallPushRelay(cluster: Cluster, {until}: Crowd) {
    const {lines, pushedTokens} = cluster;
    const {ana, ben, id} = await addPair(cluster);
    const token = `Telltale-${randomUUID()}`;
    await ben.call('setPushToken', {token, platform: 'ios'});
    lines.push.stall();
    assert.equal((await (await connectAs(cluster, ana)).say(id, 'Telltale greeting')).type, 'ack');
    await until(lines.push.keepsSomeoneWaiting);

    lines.push.mend();
    await until(() => pushedTokens.includes(token));
}

async function stallGeocoder(cluster: Cluster, {until}: Crowd) {
    const person = await addPerson(cluster);
    async function suggestions() {
        const typed = {q: `Telltale, ${TOWN.name}`, bbox: TOWN.bbox};
        const {items} = await despiteOutages(() => person.call('suggestAddresses', typed));
        return items.map(({label}) => label);
    }
    cluster.lines.geocoder.stall();
    assert.deepEqual(await suggestions(), [TOWN.name]);

    cluster.lines.geocoder.mend();
    await until(async () => (await suggestions()).includes(GEOCODED_STREET));
}

async function stallMediaStore({lines, url}: Cluster, {phones: [phone], placeIds, upload}: Crowd) {
    const abandoned = {restaurantId: placeIds[0], photo: await cameraPhoto()};
    lines.media.stall();
    assert.equal((await createClient(url, phone.person.accessToken).refusal('uploadPhoto', abandoned)).status, 503);

    lines.media.mend();
    await upload(phone);
}

export function stallServices(cluster: Cluster, crowd: Crowd) {
    return Promise.all([
        stallSmtp(cluster, crowd),
        stallPushRelay(cluster, crowd),
        stallGeocoder(cluster, crowd),
        cluster.lines.media && stallMediaStore(cluster, crowd),
    ]);
}
