import {PLAN_LIMITS, Refusal, type MealStart} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {DateTime} from 'luxon';
import type {Context} from '../../../platform/context';
import {fromNow} from '../../../platform/time/fromNow';

/** The one spelling in which a time is stored, so that times can be compared as text. */
export const inUtc = (time: string): string => new Date(time).toISOString();

export const inOrder = (times: string[]): string[] => uniq(times.map(inUtc)).sort();

export function startIn(zone: string, startsAt: string): MealStart {
    return {startsAt, utcOffset: DateTime.fromISO(startsAt, {zone}).offset};
}

export function requireSensibleTimes(context: Context, startsAt: string, times: string[]): void {
    for (const time of [startsAt, ...times]) {
        const field = time === startsAt ? 'startsAt' : 'times';
        if (new Date(time) <= context.clock.now()) {
            throw Refusal.ofField(field, 'That time has passed. Choose a later one.');
        }
        if (new Date(time) > fromNow(context, {days: PLAN_LIMITS.daysAhead})) {
            throw Refusal.ofField(field, `A plan can be at most ${PLAN_LIMITS.daysAhead} days ahead.`);
        }
    }
    if (!times.includes(startsAt)) {
        throw Refusal.ofField('times', 'The plan’s time must be among those on offer.');
    }
}

export function requireSensibleDeadline({clock}: Context, closesAt: string, times: string[]): void {
    if (closesAt > times[0]!) {
        const start = times.length > 1 ? 'the earliest time on offer' : 'the meal starts';
        throw Refusal.ofField('closesAt', `Voting can’t close after ${start}.`);
    }
    if (new Date(closesAt) <= clock.now()) {
        throw Refusal.ofField('closesAt', 'Voting would already be closed. Let it run closer to the meal.');
    }
}
