import type {Feature} from '../../platform/feature';
import {listSavedPlaces, savePlace, unsavePlace} from './savedPlaceService';

export const lists: Feature = {
    handlers: {savePlace, unsavePlace, listSavedPlaces},
    personalData: {
        tables: ['saved_places'],
        async export({db}, userId) {
            const savedPlaces = await db('savedPlaces')
                .join('restaurants', 'restaurants.id', 'restaurantId')
                .where({userId})
                .select('restaurantId', 'name as placeName', 'savedAt')
                .orderBy('savedAt');
            return {sections: {savedPlaces}};
        },
    },
};
