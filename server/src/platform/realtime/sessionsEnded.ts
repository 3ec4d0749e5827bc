import {defineTopic} from './events';

export const sessionsEnded = defineTopic<{sessionIds: string[]}>('sessionsEnded');
