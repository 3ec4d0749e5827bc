import type {Endpoint} from '../../endpoint';

export const happeningEndpoints = {} as const satisfies Record<string, Endpoint>;
