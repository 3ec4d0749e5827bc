import {defineTopic} from '../../runtime/bus';

export const sessionsEnded = defineTopic<{sessionIds: string[]}>('sessionsEnded');
