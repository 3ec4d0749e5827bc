import {PLAN_LIMITS} from '@sevenish/contract';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import DeadlineField from '../../components/plans/DeadlineField';
import FriendChoices from '../../components/plans/FriendChoices';
import PlaceChoices from '../../components/plans/PlaceChoices';
import WhenFields from '../../components/plans/WhenFields';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useNewPlanForm} from '../../hooks/plans/useNewPlanForm';

export const options: ScreenOptions = {topBar: {title: 'New plan'}};

export default function New(start: PlansRoutes['Plans/New']) {
    const {form, when, places, needsVote} = useNewPlanForm(start);
    const {control} = form;
    return (
        <FormScreen form={form} submitTitle={needsVote ? 'Start the vote' : 'Ask who’s in'}>
            <WhenFields control={control} when={when} affects={['closesMinutesBefore', 'restaurantIds']} />
            <PlaceChoices control={control} offered={places} times={when.times} />
            <FriendChoices control={control} />
            <TextField control={control} name="title" label="Title" limit={PLAN_LIMITS.title} returnKeyType="done" />
            {needsVote && <DeadlineField control={control} when={when} />}
        </FormScreen>
    );
}
