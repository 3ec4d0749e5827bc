import type {Endpoint} from '../endpoint';

export const chatEndpoints = {} as const satisfies Record<string, Endpoint>;
