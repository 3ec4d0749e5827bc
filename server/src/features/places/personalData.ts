import type {PersonalData} from '../../platform/feature';
import {releasePlaces} from './editing/ownership';

const EXPORTED_FIELDS = ['id', 'name', 'address', 'status'];
const OWNER_FIELDS = ['tier', 'contactPhone', 'socials', 'menuUrl', 'cameraStreamUrl'];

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
        await releasePlaces(context, trx, await trx('restaurants').where({ownerUserId: userId}).pluck('id'));
    },
};
