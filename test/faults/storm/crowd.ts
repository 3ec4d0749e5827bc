import {randomUUID} from 'node:crypto';
import {MAX_STARS, PLAN_LIMITS, VOTES} from '@sevenish/contract';
import {chunk, delay, range, sumBy} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../../bench/harness/patience';
import {addGroup, addPair} from '../../../server/test/chat';
import {eventually} from '../../../server/test/eventually';
import {cameraPhoto} from '../../../server/test/photos';
import {TOWN} from '../../../server/test/places';
import {addOpenPlaces, planOf} from '../../../server/test/plans';
import type {Cluster} from './cluster';
import {Phone} from './Phone';

const LONGEST_PAUSE_MS = 100;
const GROUP_SIZE = 13;
const UPLOADS_PER_ROUND = 4;

/** Pairs of friends who chat, in twos and in groups, rate, vote and upload, and remember all that a server acknowledged. */
export async function gatherCrowd(bench: Bench, cluster: Cluster, pairs: number) {
    const {random} = bench;
    const photo = await cameraPhoto();
    // Few, so that ratings of one place collide.
    const places = await addOpenPlaces(
        cluster,
        range(PLAN_LIMITS.places).map(index => `Diner ${index}`),
    );
    const placeIds = places.map(({id}) => id);
    const acknowledged = {
        ratings: new Map<string, number>(),
        votes: new Map<string, string>(),
        photoIds: [] as string[],
    };
    const planIds = new Map<Phone, string>();
    let failure: unknown;
    const fail = (error: unknown) => (failure ??= error);

    for (let pair = 0; pair < pairs; pair++) {
        const {ana, ben, id} = await addPair(cluster);
        // With a guest link, the voting stays open when both have answered.
        const plan = await ana.call('createPlan', planOf(cluster, places, [ben], {withGuestLink: true}));
        for (const person of [ana, ben]) {
            const phone = new Phone(cluster, person);
            phone.join(id);
            planIds.set(phone, plan.id);
        }
    }
    const phones = [...planIds.keys()];
    for (const members of chunk(phones, GROUP_SIZE)) {
        const id = await addGroup(
            cluster,
            members.map(({person}) => person),
        );
        members.forEach(phone => phone.join(id));
    }
    for (const phone of phones) {
        phone.stayConnected().catch(fail);
        bench.defer(() => phone.switchOff());
    }
    let copiesDue = 0;

    function write(phone: Phone) {
        const id = random.pick([...phone.threads.keys()]);
        copiesDue += phones.filter(({threads}) => threads.has(id)).length;
        phone.write(id, `Telltale message ${phone.written.length}`);
    }

    async function chat(phone: Phone, messages: number) {
        for (let left = messages; left > 0; left--) {
            await delay(random.below(LONGEST_PAUSE_MS));
            write(phone);
        }
    }

    async function rate(phone: Phone) {
        const [id, stars] = [random.pick(placeIds), 1 + random.below(MAX_STARS)];
        await phone.insist('rateRestaurant', {id, stars, text: 'Telltale rating'});
        acknowledged.ratings.set(`${phone.person.id} ${id}`, stars);
    }

    async function vote(phone: Phone) {
        const answer = {restaurantId: random.pick(placeIds), vote: random.pick(VOTES)};
        await phone.insist('voteInPlan', {id: planIds.get(phone), ...answer});
        acknowledged.votes.set(`${phone.person.id} ${answer.restaurantId}`, answer.vote);
    }

    async function upload(phone: Phone) {
        const {id} = await phone.insist('uploadPhoto', {
            restaurantId: random.pick(placeIds),
            clientId: randomUUID(),
            photo,
        });
        acknowledged.photoIds.push(id);
    }

    /** Waits, but not past the first fault that a phone has met. */
    function until(probe: () => unknown) {
        const watched = () => {
            cluster.assertNoneCrashed();
            return failure ? Promise.reject(failure) : probe();
        };
        return eventually(Object.assign(watched, {toString: () => String(probe)}), HANG_LIMIT_MS);
    }

    const written = () => sumBy(phones, phone => phone.written.length);
    const unsent = () => sumBy(phones, phone => phone.outbox.size);
    const shown = () => sumBy(phones, phone => sumBy([...phone.threads.values()], ({size}) => size));

    return {
        phones,
        placeIds,
        acknowledged,
        until,
        upload,
        write,
        written,

        /** Strikes while everybody is busy, and then waits until every write is acknowledged and every message seen. */
        async liveThrough(fault: () => unknown, messagesEach: number) {
            await until(() => phones.every(phone => phone.isConnected));
            const strikeAt = written() + random.between(0.05, 0.6) * messagesEach * phones.length;
            let done = false;
            Promise.all([
                ...range(UPLOADS_PER_ROUND).map(() => upload(random.pick(phones))),
                ...phones.flatMap(phone => [chat(phone, messagesEach), rate(phone), vote(phone)]),
                random.pick(phones).insist('searchRestaurants', {bbox: TOWN.bbox}),
                until(() => written() >= strikeAt).then(fault),
            ]).then(() => (done = true), fail);
            await until(() => done);
            await until(() => unsent() === 0);
            await until(() => shown() >= copiesDue);
        },
    };
}

export type Crowd = Awaited<ReturnType<typeof gatherCrowd>>;
