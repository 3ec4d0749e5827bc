import {localStartOf, PLAN_LIMITS, type Plan} from '@sevenish/contract';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {changesTo, inFormTerms, planEditSchema, toPlanEdit, type PlanEdit} from '../../entities/planForm';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMealTimes} from '../../hooks/plans/useMealTimes';
import {RELOADS_PLANS} from '../../hooks/plans/usePlan';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import Text from '../Text';
import DeadlineField from './DeadlineField';
import WhenFields from './WhenFields';

interface Props {
    plan: Plan;
}

export default function EditForm(props: Props) {
    const [plan] = useState(props.plan);
    const navigation = useNavigation();
    const update = useApiMutation('updatePlan', RELOADS_PLANS);
    const form = useSchemaForm({schema: planEditSchema, defaultValues: toPlanEdit(plan), onSubmit: save});
    const {control} = form;
    const when = useMealTimes(useWatch({control, name: 'times'}), plan.timeZone, localStartOf(plan).zone.name);

    function save(edit: PlanEdit): Promise<void> {
        const changes = changesTo(plan, edit, when.instants);
        return update.mutateAsync({id: plan.id, ...changes}).then(navigation.close, inFormTerms);
    }

    return (
        <FormScreen form={form} submitTitle="Save changes">
            <WhenFields
                control={control}
                when={when}
                affects={['closesMinutesBefore']}
                single={plan.state !== 'open'}
            />
            <TextField control={control} name="title" label="Title" limit={PLAN_LIMITS.title} returnKeyType="done" />
            <TextField
                control={control}
                name="note"
                label="Note"
                placeholder="Booked for 6 under Alex"
                limit={PLAN_LIMITS.note}
                returnKeyType="done"
            />
            {plan.state === 'open' && <DeadlineField control={control} when={when} />}
            <Text variant="secondary">Everyone sees the change. Their votes and answers stay.</Text>
        </FormScreen>
    );
}
