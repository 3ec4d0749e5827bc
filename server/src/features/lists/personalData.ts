import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';

export const personalData: PersonalData = {
    tables: ['saved_places'],
    async export({db}, userId) {
        const savedPlaces = db('savedPlaces')
            .join('restaurants', 'restaurants.id', 'restaurantId')
            .where({userId})
            .select('restaurantId', 'name as placeName', 'savedAt');
        return {sections: {savedPlaces: eachRow(savedPlaces, ['savedAt', 'restaurantId'])}};
    },
};
