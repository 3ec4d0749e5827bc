import type {Handlers} from '../../platform/http/endpoints';
import {getGroupSuggestions, getPlanSuggestions} from './suggestionService';

export const handlers: Partial<Handlers> = {getPlanSuggestions, getGroupSuggestions};
