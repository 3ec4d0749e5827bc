import type {Settings} from '../settings';

export type PushRelay = object;

export function createPushRelay(_settings: Settings): PushRelay | undefined {
    return undefined;
}
