import type {Platform} from '../definitions/Platform';
import {createCalendarService} from './calendar/createCalendarService';
import {createChatService} from './chat/createChatService';
import {createCore} from './createCore';
import {createLocationService} from './location/createLocationService';
import {createPhotoService} from './photos/createPhotoService';
import {createPlaceHandoff} from './plans/createPlaceHandoff';
import {keepShortlist} from './saves/shortlist';

export function createServices(platform: Platform) {
    const core = createCore(platform);
    core.session.join(keepShortlist(core));
    return {
        ...core,
        location: createLocationService(core),
        photos: createPhotoService(core),
        chat: createChatService(core),
        calendar: createCalendarService(core),
        foundPlaces: createPlaceHandoff(),
    };
}

export type Services = ReturnType<typeof createServices>;
