import {object} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice} from '../fields';

export const healthEndpoints = {
    checkHealth: {
        method: 'GET',
        path: '/health',
        summary: 'Answers 200 while the database does',
        access: 'anyone',
        output: object({status: choice(['ok']).required()}),
    },
} as const satisfies Record<string, Endpoint>;
