import {defineLimit} from '../../platform/rateLimit';

export const countUpload = defineLimit({
    name: 'photo uploads',
    times: 120,
    perSeconds: 3600,
    message: 'You’ve added a lot of photos. Please try again in an hour.',
});

export const countRemoval = defineLimit({
    name: 'photo removals',
    times: 600,
    perSeconds: 3600,
    message: 'You’ve deleted a lot of photos. Please try again in an hour.',
});
