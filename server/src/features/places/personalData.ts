import type {Knex} from 'knex';
import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {releasePlaces} from './editing/ownership';
import {HOURS_COLUMN} from './placeQueries';

const EXPORTED_FIELDS = [
    'id',
    'name',
    'address',
    'status',
    'lat',
    'lng',
    'cuisines',
    'amenities',
    'lacks',
    'priceLevel',
];
const REJECTION_COLUMN = '(select reason from addition_rejections where restaurant_id = id) as rejection_reason';
const OWNER_FIELDS = ['tier', 'contactPhone', 'website', 'socials', 'menuUrl', 'cameraStreamUrl'];

export const personalData: PersonalData = {
    tables: ['restaurants'],

    async export({db}, userId) {
        const places = (where: object, fields: (string | Knex.Raw)[]) =>
            eachRow(
                db('restaurants')
                    .where(where)
                    .select(...EXPORTED_FIELDS, db.raw(HOURS_COLUMN), ...fields),
                ['createdAt', 'id'],
            );
        return {
            sections: {
                addedPlaces: places({createdBy: userId}, ['createdAt', db.raw(REJECTION_COLUMN)]),
                ownedPlaces: places({ownerUserId: userId}, [
                    ...OWNER_FIELDS,
                    'hoursRules',
                    'happyHours',
                    'closedForGood',
                ]),
            },
        };
    },

    async hide(context, trx, userId) {
        await trx('restaurants').where({createdBy: userId}).update({createdBy: null});
        await releasePlaces(context, trx, await trx('restaurants').where({ownerUserId: userId}).pluck('id'));
    },
};
