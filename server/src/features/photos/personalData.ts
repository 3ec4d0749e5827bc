import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {mediaKey} from './files';
import {namedPhotos, type NamedPhotoRow} from './photoQueries';
import {deletePhotos} from './storageService';
import type {PhotoRow} from './tables';

const fileOf = ({key}: PhotoRow): string => mediaKey(key, 'full');

function toExported(photo: NamedPhotoRow): object {
    const {restaurantId, placeName, source, state, rejectionReason, createdAt} = photo;
    return {file: fileOf(photo), restaurantId, placeName, source, state, rejectionReason, createdAt};
}

const deleteAll: PersonalData['hide'] = async (context, trx, uploaderId) => {
    await deletePhotos(context, trx, trx('photos').where({uploaderId}));
};

export const personalData: PersonalData = {
    tables: ['photos'],

    async export({db}, userId) {
        const own = namedPhotos(db).where('p.uploaderId', userId);
        const order = ['p.createdAt', 'p.id'];
        return {sections: {photos: eachRow(own, order, toExported)}, mediaKeys: eachRow(own, order, fileOf)};
    },

    hide: deleteAll,
    // Runs again at the purge, in case an upload was being encoded as the account was deleted.
    purge: deleteAll,
};
