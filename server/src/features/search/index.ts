import type {Feature} from '../../feature';
import {searchRestaurants} from './searchRestaurants';

export const search: Feature = {
    handlers: {searchRestaurants: (context, _actor, input) => searchRestaurants(context, input)},
};
