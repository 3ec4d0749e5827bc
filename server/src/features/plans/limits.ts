import {defineLimit} from '../../platform/rateLimit';

const HOUR = 3600;

export const limitNewPlans = defineLimit({
    name: 'new plan',
    times: 60,
    perSeconds: HOUR,
    message: 'You’ve started a lot of plans. Try again in an hour.',
});

export const limitPlanChanges = defineLimit({
    name: 'plan change',
    times: 1200,
    perSeconds: HOUR,
    message: 'That’s a lot of votes and changes. Try again in a while.',
});

export const limitGuestJoins = defineLimit({
    name: 'guest join',
    times: 1000,
    perSeconds: HOUR,
    message: 'Too many guests have joined from this network. Try again in a while.',
});
