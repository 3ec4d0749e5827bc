import type {Feature} from '../../feature';
import {addRestaurant, listMyAdditions, listNamesakes} from './adding';
import {getMyStats} from './stats';
import {suggestAddresses} from './suggestions';

export const additions: Feature = {
    handlers: {addRestaurant, listNamesakes, listMyAdditions, suggestAddresses, getMyStats},
};
