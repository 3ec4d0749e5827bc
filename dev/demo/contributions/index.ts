import {savePlace} from '../../../server/src/features/lists/savedPlaceService';
import type {Demo} from '../Demo';
import {seedModeratorsWork} from './moderatorsWork';
import {seedSharedPhotos} from './photos';
import {seedRatings} from './ratings';
import {seedSurveys} from './surveys';

async function seedSaves({context, cast, known}: Demo): Promise<void> {
    const shortlists = [
        [cast.alex, [known.cedarHouse, known.greenhouse, known.fornoNove, known.casaColibri]],
        [cast.mara, [known.sushiKaze, known.casaColibri, known.nightOwl]],
        [cast.jonah, [known.fornoNove, known.nightOwl]],
    ] as const;
    for (const [person, places] of shortlists) {
        for (const {id} of places) {
            await savePlace(context, person, {restaurantId: id});
        }
    }
}

export async function seedContributions(demo: Demo): Promise<void> {
    for (const seed of [seedRatings, seedSharedPhotos, seedSaves, seedSurveys, seedModeratorsWork]) {
        await seed(demo);
    }
}
