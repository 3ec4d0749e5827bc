import type {PersonalData} from '../../platform/feature';

export const personalData: PersonalData = {
    tables: ['saved_places'],
    async export({db}, userId) {
        const savedPlaces = await db('savedPlaces')
            .join('restaurants', 'restaurants.id', 'restaurantId')
            .where({userId})
            .select('restaurantId', 'name as placeName', 'savedAt')
            .orderBy('savedAt');
        return {sections: {savedPlaces}};
    },
};
