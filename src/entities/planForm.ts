import {
    id,
    MS_PER_MINUTE,
    needsSchema,
    planChangesSchema,
    planChoicesSchema,
    Refusal,
    type Plan,
    type PlanChanges,
} from '@sevenish/contract';
import {mapKeys, xor} from 'es-toolkit';
import {DateTime} from 'luxon';
import {mixed, number, type InferType} from 'yup';
import type {PlansRoutes} from '../definitions/routes/Plans';
import {mealTimesOf, startsOf, toMealTime, type TimeChoice} from './planTimes';

const whenFields = {
    times: mixed<TimeChoice[]>().required(),
    /** Null means the default. */
    closesMinutesBefore: number().nullable().defined(),
};

export const planFormSchema = planChoicesSchema
    .shape({...whenFields, crewId: id().nullable().defined(), needs: needsSchema.optional().default(undefined)})
    .test('company', ({friendIds, withGuestLink}, {createError}) =>
        withGuestLink || friendIds?.length
            ? true
            : createError({path: 'friendIds', message: 'Choose a friend, or invite guests with a link.'}),
    );
export type PlanForm = InferType<typeof planFormSchema>;

export const planEditSchema = planChangesSchema.pick(['title', 'note']).shape(whenFields);
export type PlanEdit = InferType<typeof planEditSchema>;

const FORM_FIELDS: Record<string, keyof typeof whenFields> = {startsAt: 'times', closesAt: 'closesMinutesBefore'};

/** Throws the server's refusal again, under the names of the form's fields. */
export function inFormTerms(error: unknown): never {
    if (error instanceof Refusal && error.fields) {
        const fields = mapKeys(error.fields, (_message, name) => FORM_FIELDS[name] ?? name);
        throw new Refusal(error.code, error.message, fields);
    }
    throw error;
}

export const earliestOf = (instants: string[]): string => instants.reduce((a, b) => (a < b ? a : b));

export const minutesBetween = (from: string, to: string): number =>
    Math.round((Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE);

export function deadlineFor(instants: string[], minutesBefore: number | null): string | undefined {
    return minutesBefore === null
        ? undefined
        : new Date(Date.parse(earliestOf(instants)) - minutesBefore * MS_PER_MINUTE).toISOString();
}

export function startingPlan(given: PlansRoutes['Plans/New']): PlanForm {
    const {placeIds = [], openAtLocal, crewId, friendIds = [], withGuestLink = false} = given;
    return {
        title: '',
        times: [openAtLocal ? toMealTime(DateTime.fromISO(openAtLocal, {zone: 'utc'})) : 'Next dinner'],
        closesMinutesBefore: null,
        restaurantIds: placeIds,
        crewId: crewId ?? null,
        friendIds,
        // A field that the starting values don't name counts as changed.
        needs: undefined,
        withGuestLink,
    };
}

const instantsOf = (plan: Plan) => startsOf(plan).map(({startsAt}) => startsAt);

export function toPlanEdit(plan: Plan): PlanEdit {
    const closesMinutesBefore = minutesBetween(plan.closesAt, earliestOf(instantsOf(plan)));
    return {title: plan.title, note: plan.note ?? '', times: mealTimesOf(plan), closesMinutesBefore};
}

/** Only what was edited, so that whatever else has changed since the form opened stays. */
export function changesTo(plan: Plan, edit: PlanEdit, instants: string[]): PlanChanges {
    const before = toPlanEdit(plan);
    const isOpen = plan.state === 'open';
    const moved = xor(instants, instantsOf(plan)).length > 0;
    const closesAt = deadlineFor(instants, edit.closesMinutesBefore);
    const deadlineFollows = moved && closesAt !== undefined && Date.parse(closesAt) > Date.now();
    return {
        ...(edit.title !== before.title && {title: edit.title}),
        ...(edit.note !== before.note && {note: edit.note}),
        ...(moved && {startsAt: instants.includes(plan.startsAt) ? plan.startsAt : instants[0]}),
        ...(moved && isOpen && {times: instants}),
        ...(isOpen && (deadlineFollows || edit.closesMinutesBefore !== before.closesMinutesBefore) && {closesAt}),
    };
}
