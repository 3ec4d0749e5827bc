import type {Handlers} from '../../platform/http/endpoints';
import {listSavedPlaces, savePlace, unsavePlace} from './savedPlaceService';

export const handlers: Partial<Handlers> = {savePlace, unsavePlace, listSavedPlaces};
