import type {Handlers} from '../../platform/http/endpoints';
import {listMyEdits, suggestEdit} from './suggestionService';

export const handlers: Partial<Handlers> = {suggestEdit, listMyEdits};
