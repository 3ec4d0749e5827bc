import type {Feature} from '../../platform/feature';
import {searchPlaces} from './searchService';

export const search: Feature = {
    handlers: {searchRestaurants: (context, _actor, input) => searchPlaces(context, input)},
};
