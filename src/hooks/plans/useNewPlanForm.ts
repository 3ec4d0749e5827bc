import {planFormSchema, Refusal, type PlanForm} from '@sevenish/contract';
import {mapKeys} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {blankPlan, suggestedTitle} from '../../entities/planDefaults';
import {useSchemaForm} from '../forms/useSchemaForm';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';
import {useStartPlan} from './useStartPlan';

const MINUTE_MS = 60_000;
const FORM_FIELDS: Record<string, keyof PlanForm> = {startsAt: 'time', closesAt: 'closesMinutesBefore'};

function inFormTerms(error: unknown): unknown {
    return error instanceof Refusal && error.fields
        ? new Refusal(
              error.code,
              error.message,
              mapKeys(error.fields, (_message, name) => FORM_FIELDS[name] ?? name),
          )
        : error;
}

export function useNewPlanForm(placeIds: string[]) {
    const {api} = useServices();
    const navigation = useNavigation();
    const startPlan = useStartPlan();
    const [defaultValues] = useState(() => blankPlan(placeIds));

    async function start({date, time, closesMinutesBefore, ...choices}: PlanForm) {
        // 7 PM means 7 PM at the place, and only the server knows its time zone.
        const {places} = await api.call('getPlanCandidates', {date, time, restaurantIds: choices.restaurantIds});
        const startsAt = places[0]?.startsAt;
        if (!startsAt) {
            throw Refusal.ofField('restaurantIds', 'Those places are no longer listed. Choose others.');
        }
        const closesAt = new Date(Date.parse(startsAt) - closesMinutesBefore * MINUTE_MS).toISOString();
        const planId = await startPlan({...choices, startsAt, closesAt});
        await navigation.showInTab('People', {route: 'Plans/Show', params: {planId}});
    }

    const form = useSchemaForm({
        schema: planFormSchema,
        defaultValues,
        onSubmit: values => start(values).catch(error => Promise.reject(inFormTerms(error))),
    });
    const {control, getValues, setValue} = form;
    const [date, time] = useWatch({control, name: ['date', 'time']});

    // The title follows the day and the time, until the person writes their own.
    const suggestion = suggestedTitle({date, time});
    const lastSuggestion = useRef(suggestion);
    useEffect(() => {
        if (getValues('title') === lastSuggestion.current) {
            setValue('title', suggestion);
        }
        lastSuggestion.current = suggestion;
    }, [suggestion, getValues, setValue]);

    return {form, when: {date, time}};
}
