import {range} from 'es-toolkit';
import {saveSurvey} from '../../src/features/surveys/ownerService';
import {addPost, addPremiumPlace, addSponsoredCard} from '../happening';
import {cameraPhoto} from '../photos';
import {addPlaces, everyDay, metersNorth} from '../places';
import type {TestServer} from '../server';
import {addOutings, type Outing} from './history';

export type TouredServer = Pick<TestServer, 'context' | 'url' | 'inbox'>;

/** What a tour visits: a Premium venue that each regular has been to, and a place for each of them. */
export async function addTown(server: TouredServer, regularIds: string[]) {
    const {context} = server;
    const hours = everyDay('00:00', '00:00');
    const premiumPlace = await addPremiumPlace(server, {hours, address: '1 Alder Street'});
    const questions = ['Food?', 'Service?', 'Room?'].map(prompt => ({prompt, choices: ['Good', 'Poor']}));
    await saveSurvey(context, premiumPlace.owner, premiumPlace.id, questions);
    await addPost(server, premiumPlace);
    await addSponsoredCard(server, premiumPlace);
    await addOutings(
        context.db,
        regularIds.map((id): Outing => [id, premiumPlace.owner.id, premiumPlace.id]),
        context.clock.now(),
    );
    const placeIds = await addPlaces(
        server,
        range(regularIds.length).map(n => ({name: `Kitchen ${n}`, ...metersNorth(20 * n), hours})),
    );
    return {server, premiumPlace, placeIds, regularIds, photo: await cameraPhoto({width: 2048, height: 1536})};
}

export type Town = Awaited<ReturnType<typeof addTown>>;
