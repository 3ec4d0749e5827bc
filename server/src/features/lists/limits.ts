import {defineLimit} from '../../platform/rateLimit';

const HOUR = 3600;

export const countChange = defineLimit({
    name: 'saves',
    times: 1000,
    perSeconds: HOUR,
    message: 'You’ve changed your lists a lot. Please try again in an hour.',
});

export const countImport = defineLimit({
    name: 'list imports',
    times: 1000,
    perSeconds: HOUR,
    message: 'You’ve imported a lot. Please try again in an hour.',
});

export const countExport = defineLimit({
    name: 'list exports',
    times: 250,
    perSeconds: HOUR,
    message: 'You’ve exported a lot of lists. Please try again in an hour.',
});
