import type {Feature} from '../../platform/feature';
import {submitPlace, listMyAdditions, listNamesakes} from './additionService';
import {getMyStats} from '../stats/statsService';
import {suggestAddresses} from './suggestionService';

export const additions: Feature = {
    handlers: {addRestaurant: submitPlace, listNamesakes, listMyAdditions, suggestAddresses, getMyStats},
};
