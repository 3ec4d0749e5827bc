import {Refusal, type MealTime} from '@sevenish/contract';
import {isEqual, uniq} from 'es-toolkit';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {crewmatesOf} from '../../entities/crews';
import {deadlineFor, inFormTerms, planFormSchema, startingPlan, type PlanForm} from '../../entities/planForm';
import {suggestedTitle} from '../../entities/planTimes';
import {useListedCrew} from '../crews/useCrew';
import {useFollowingValue} from '../forms/useFollowingValue';
import {useSchemaForm} from '../forms/useSchemaForm';
import {useNavigation} from '../navigation/useNavigation';
import {useAccount} from '../session/useAccount';
import {useServices} from '../useServices';
import {useInvitable} from './useInvitable';
import {useOfferedPlaces} from './useOfferedPlaces';
import {useStartPlan} from './useStartPlan';

const TICKED_SUGGESTIONS = 3;

export function useNewPlanForm(given: PlansRoutes['Plans/New']) {
    const {api, answers} = useServices();
    const navigation = useNavigation();
    const myId = useAccount().id;
    const startPlan = useStartPlan();
    const [defaultValues] = useState(() => startingPlan(given));
    const form = useSchemaForm({
        schema: planFormSchema,
        defaultValues,
        onSubmit: values => start(values).catch(inFormTerms),
    });
    const {control, setValue} = form;
    const [choices, chosenIds, chosenCrewId, friendIds, needs] = useWatch({
        control,
        name: ['times', 'restaurantIds', 'crewId', 'friendIds', 'needs'],
    });
    const crewId = chosenCrewId ?? undefined;
    const crew = useListedCrew(crewId);

    const invitable = useInvitable(crewId).data;
    // Places are suggested when the people come first, and otherwise only on request.
    const [suggesting, setSuggesting] = useState(given.friendIds !== undefined);
    if (crewId && !suggesting) {
        setSuggesting(true);
    }
    const group = suggesting ? {...(crewId ? {crewId} : {friendIds}), needs} : undefined;
    const {when, places, suggestions, suggestedIds} = useOfferedPlaces({times: choices, chosenIds, group}, ids =>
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
        const planId = await startPlan({...values, crewId, startsAt: times[0]!, times, closesAt});
        if (!needsVote) {
            // An organiser who asks "Who's in?" counts as going.
            answers.give({id: planId, title: values.title}, {kind: 'rsvp', answer: 'going', extra: 0});
        }
        await navigation.showInTab('People', {route: 'Plans/Show', params: {planId}});
    }

    useFollowingValue(form, 'title', {blank: '', suggested: suggestedTitle(when.times, crew?.name)});
    useFollowingValue(form, 'restaurantIds', {blank: [], suggested: suggestedIds?.slice(0, TICKED_SUGGESTIONS)});
    useFollowingValue(form, 'friendIds', {blank: [], suggested: crew && crewmatesOf(crew, myId).map(({id}) => id)});

    // With no friends yet, the guest link is the only way to invite anyone.
    useFollowingValue(form, 'withGuestLink', {blank: false, suggested: invitable?.length === 0});

    const bestIds = suggestions?.data?.slice(0, TICKED_SUGGESTIONS).map(({id}) => id);
    const awaitsRows = bestIds !== undefined && !suggestedIds && !places.error && !isEqual(chosenIds, bestIds);
    const hasOwnPlaces = given.placeIds !== undefined || Boolean(form.formState.dirtyFields.restaurantIds);

    return {
        form,
        when,
        places,
        suggestions,
        needsVote,
        /** A plan that starts from a place offers no suggestions. */
        suggest: given.placeIds ? undefined : () => setSuggesting(true),
        /** The ticks were suggested for another time or other needs, and new ones are coming. A failure ends the wait. */
        awaitsSuggestions: !hasOwnPlaces && (suggestions?.isPlaceholderData || awaitsRows),
    };
}
