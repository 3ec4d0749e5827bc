import {PLAN_LIMITS} from '@sevenish/contract';
import {useWatch} from 'react-hook-form';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import LeftOutNotice from '../../components/people/LeftOutNotice';
import CrewChoice from '../../components/plans/CrewChoice';
import DeadlineField from '../../components/plans/DeadlineField';
import FriendChoices from '../../components/plans/FriendChoices';
import PlaceChoices from '../../components/plans/PlaceChoices';
import WhenFields from '../../components/plans/WhenFields';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useNewPlanForm} from '../../hooks/plans/useNewPlanForm';

export const options: ScreenOptions = {topBar: {title: 'New plan'}};

export default function New(start: PlansRoutes['Plans/New']) {
    const {form, when, places, suggestions, needsVote, suggest, awaitsSuggestions} = useNewPlanForm(start);
    const {control} = form;
    const [placeIds, friendIds, withGuests] = useWatch({
        control,
        name: ['restaurantIds', 'friendIds', 'withGuestLink'],
    });
    const isComplete = placeIds.length > 0 && (withGuests || Boolean(friendIds?.length));
    const disabled = form.submitting || awaitsSuggestions || !isComplete;
    // The form is long, so it can also be sent from the top bar.
    useTopBar({right: [{id: 'send', label: 'Send', disabled, onPress: form.submit}]});
    return (
        <FormScreen
            form={form}
            disabled={awaitsSuggestions}
            submitTitle={needsVote ? 'Start the vote' : 'Ask who’s in'}>
            {start.friendIds && <LeftOutNotice personIds={start.friendIds} />}
            <CrewChoice control={control} />
            <WhenFields control={control} when={when} affects={['closesMinutesBefore', 'restaurantIds']} />
            <PlaceChoices
                control={control}
                offered={places}
                suggestions={suggestions}
                onSuggest={suggest}
                times={when.times}
            />
            <FriendChoices control={control} />
            <TextField control={control} name="title" label="Title" limit={PLAN_LIMITS.title} returnKeyType="done" />
            {needsVote && <DeadlineField control={control} when={when} />}
        </FormScreen>
    );
}
