import {defineLimit} from '../../platform/rateLimit';

const HOUR = 3600;

export const limitNewCrews = defineLimit({
    name: 'new crew',
    times: 20,
    perSeconds: HOUR,
    message: 'You’ve made a lot of crews. Try again in an hour.',
});

export const limitCrewChanges = defineLimit({
    name: 'crew change',
    times: 200,
    perSeconds: HOUR,
    message: 'That’s a lot of changes to your crews. Try again in a while.',
});
