import type {Platform} from '../definitions/Platform';
import {createCalendarService} from './calendar/createCalendarService';
import {followOutings} from './calendar/followOutings';
import {createChatService} from './chat/createChatService';
import {createCore} from './createCore';
import {createListService} from './lists/createListService';
import {createLocationService} from './location/createLocationService';
import {createNeeds} from './needs';
import {createNotifications} from './notifications/createNotifications';
import {createPeopleBadge} from './notifications/peopleBadge';
import {createPhotoService} from './photos/createPhotoService';
import {createPlaceHandoff} from './placeHandoff';
import {createAnswerQueue} from './plans/createAnswerQueue';
import {keepComingPlans} from './plans/keepComingPlans';
import {createSearches} from './searches';

export function createServices(platform: Platform) {
    const core = createCore(platform);
    const calendar = createCalendarService(core);
    const notifications = createNotifications(core);
    core.session.join(keepComingPlans(core));
    core.session.join(followOutings(core, calendar));
    core.session.join(notifications);
    core.session.join(createPeopleBadge(core));
    return {
        ...core,
        location: createLocationService(core),
        lists: createListService(core, notifications),
        searches: createSearches(core),
        needs: createNeeds(core),
        photos: createPhotoService(core),
        chat: createChatService(core, notifications),
        answers: createAnswerQueue(core, notifications),
        notifications,
        calendar,
        foundPlaces: createPlaceHandoff(),
    };
}

export type Services = ReturnType<typeof createServices>;
