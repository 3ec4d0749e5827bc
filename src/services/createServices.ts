import type {Platform} from '../definitions/Platform';
import {createCalendarService} from './calendar/createCalendarService';
import {followOutings} from './calendar/followOutings';
import {createChatService} from './chat/createChatService';
import {createCore} from './createCore';
import {createLocationService} from './location/createLocationService';
import {createPhotoService} from './photos/createPhotoService';
import {createPlaceHandoff} from './plans/createPlaceHandoff';
import {keepShortlist} from './saves/shortlist';

export function createServices(platform: Platform) {
    const core = createCore(platform);
    const calendar = createCalendarService(core);
    core.session.join(keepShortlist(core));
    core.session.join(followOutings(core, calendar));
    return {
        ...core,
        location: createLocationService(core),
        photos: createPhotoService(core),
        chat: createChatService(core),
        calendar,
        foundPlaces: createPlaceHandoff(),
    };
}

export type Services = ReturnType<typeof createServices>;
