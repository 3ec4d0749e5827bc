import type {Handlers} from '../../platform/http/endpoints';
import {getFriendStars, getPlaceMemories} from './placeMemoryService';
import {dismissRatingPrompt, getRatingPrompt} from './promptService';

export const handlers: Partial<Handlers> = {getPlaceMemories, getFriendStars, getRatingPrompt, dismissRatingPrompt};
