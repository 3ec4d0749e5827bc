import type {Handlers} from '../../platform/http/endpoints';
import {searchPlaces} from './searchService';

export const handlers: Partial<Handlers> = {
    searchRestaurants: (context, _actor, input) => searchPlaces(context, input),
};
