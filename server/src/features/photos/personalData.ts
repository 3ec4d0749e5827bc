import type {PersonalData} from '../../platform/feature';
import {mediaKey} from './files';
import {namedPhotos} from './photoQueries';
import {deletePhotos} from './storageService';

const deleteAll: PersonalData['hide'] = async (context, trx, uploaderId) => {
    await deletePhotos(context, trx, trx('photos').where({uploaderId}));
};

export const personalData: PersonalData = {
    tables: ['photos'],

    async export({db}, userId) {
        const rows = await namedPhotos(db).where('p.uploaderId', userId).orderBy('p.createdAt');
        const photos = rows.map(({key, restaurantId, placeName, state, rejectionReason, createdAt}) => ({
            file: mediaKey(key, 'full'),
            restaurantId,
            placeName,
            state,
            rejectionReason,
            createdAt,
        }));
        return {sections: {photos}, mediaKeys: photos.map(photo => photo.file)};
    },

    hide: deleteAll,
    // Again, for an upload that was being encoded as the account was deleted.
    purge: deleteAll,
};
