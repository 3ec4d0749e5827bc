import {Duration, type DurationLikeObject} from 'luxon';
import type {Context} from '../context';

export function fromNow({clock}: Pick<Context, 'clock'>, duration: DurationLikeObject): Date {
    return new Date(clock.now().getTime() + Duration.fromObject(duration).toMillis());
}
