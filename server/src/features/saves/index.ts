import type {Feature} from '../../feature';
import {listSavedPlaces, savePlace, unsavePlace} from './saves';

export const saves: Feature = {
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
