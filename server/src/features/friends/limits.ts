import {defineLimit} from '../../platform/rateLimit';

const HOUR = 3600;

/** A request reveals whether an address has an account, so this limit stops someone from testing a list of them. */
export const limitRequests = defineLimit({
    name: 'friend request',
    times: 30,
    perSeconds: 24 * HOUR,
    message: 'You can send 30 friend requests a day. Try again tomorrow, or share your invite link.',
});

export const limitChanges = defineLimit({
    name: 'friend change',
    times: 600,
    perSeconds: HOUR,
    message: 'That’s a lot of changes at once. Try again in a while.',
});

export const limitInviteLookups = defineLimit({
    name: 'invite lookup',
    times: 1000,
    perSeconds: HOUR,
    message: 'Too many invite links were opened from here. Try again in a while.',
});
