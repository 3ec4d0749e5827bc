import type {PersonalData} from '../../platform/feature';
import {retireSurvey} from '../surveys/ownerService';
import {updatePlaces, type PlaceChanges} from './editing/editQueries';

const EXPORTED_FIELDS = ['id', 'name', 'address', 'status'];
const OWNER_FIELDS = ['tier', 'contactPhone', 'socials', 'menuUrl', 'cameraStreamUrl'];

// The next owner must not inherit this one's phone number and links.
export const UNCLAIMED: PlaceChanges = {
    ownerUserId: null,
    tier: 'none',
    contactPhone: null,
    socials: [],
    menuUrl: null,
    cameraStreamUrl: null,
};

export const personalData: PersonalData = {
    tables: ['restaurants'],

    async export({db}, userId) {
        const places = (where: object) => db('restaurants').where(where).select(EXPORTED_FIELDS).orderBy('createdAt');
        const addedPlaces = await places({createdBy: userId}).select(
            'lat',
            'lng',
            'cuisines',
            'priceLevel',
            'createdAt',
        );
        const ownedPlaces = await places({ownerUserId: userId}).select(OWNER_FIELDS);
        return {sections: {addedPlaces, ownedPlaces}};
    },

    async hide(context, trx, userId) {
        await trx('restaurants').where({createdBy: userId}).update({createdBy: null});
        const ownedIds: string[] = await trx('restaurants').where({ownerUserId: userId}).pluck('id');
        await updatePlaces(
            trx,
            ownedIds.map(id => ({id, ...UNCLAIMED})),
            'person',
        );
        for (const id of ownedIds) {
            await retireSurvey(context, trx, id);
        }
    },
};
