import {Refusal, type MealTime} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {blankPlan, deadlineFor, inFormTerms, planFormSchema, type PlanForm} from '../../entities/planForm';
import {suggestedTitle} from '../../entities/planTimes';
import {useSchemaForm} from '../forms/useSchemaForm';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';
import {useOfferedPlaces} from './useOfferedPlaces';
import {useStartPlan} from './useStartPlan';

export function useNewPlanForm({placeIds = [], openAtLocal}: PlansRoutes['Plans/New']) {
    const {api, answers} = useServices();
    const navigation = useNavigation();
    const startPlan = useStartPlan();
    const [defaultValues] = useState(() => blankPlan(placeIds, openAtLocal));
    const form = useSchemaForm({
        schema: planFormSchema,
        defaultValues,
        onSubmit: values => start(values).catch(inFormTerms),
    });
    const {control, getValues, setValue, resetField} = form;
    const [choices, chosenIds] = useWatch({control, name: ['times', 'restaurantIds']});
    const {when, places} = useOfferedPlaces(choices, chosenIds, ids =>
        setValue('restaurantIds', ids, {shouldDirty: true, shouldValidate: form.invalid}),
    );
    const needsVote = chosenIds.length !== 1 || when.instants.length > 1;

    // The list may have failed to load, and with it the first place's time zone.
    async function instantOf(time: MealTime, restaurantIds: string[]): Promise<string> {
        const [first] = (await api.call('getPlanCandidates', {...time, restaurantIds})).places;
        if (!first) {
            throw Refusal.ofField('restaurantIds', 'Those places are no longer listed. Choose others.');
        }
        return first.startsAt;
    }

    async function start({closesMinutesBefore, ...values}: PlanForm): Promise<void> {
        const times = uniq(await Promise.all(when.times.map(time => instantOf(time, values.restaurantIds))));
        const closesAt = needsVote ? deadlineFor(times, closesMinutesBefore) : undefined;
        const planId = await startPlan({...values, startsAt: times[0]!, times, closesAt});
        if (!needsVote) {
            // Whoever asks who else is in is going.
            answers.give({id: planId, title: values.title}, {kind: 'rsvp', answer: 'going', extra: 0});
        }
        await navigation.showInTab('People', {route: 'Plans/Show', params: {planId}});
    }

    // The title follows the day and the time, until the person writes their own.
    const suggestion = suggestedTitle(when.times);
    const lastSuggestion = useRef(defaultValues.title);
    useEffect(() => {
        if (getValues('title') === lastSuggestion.current) {
            resetField('title', {defaultValue: suggestion});
        }
        lastSuggestion.current = suggestion;
    }, [suggestion, getValues, resetField]);

    return {form, when, places, needsVote};
}
