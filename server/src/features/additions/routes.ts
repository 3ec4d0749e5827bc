import type {Handlers} from '../../platform/http/endpoints';
import {listMyAdditions, listNamesakes, submitPlace} from './additionService';
import {suggestAddresses} from './suggestionService';

export const handlers: Partial<Handlers> = {
    addRestaurant: submitPlace,
    listNamesakes,
    listMyAdditions,
    suggestAddresses,
};
