import {PLAN_LIMITS, planInvitationSchema, type Person, type Plan} from '@sevenish/contract';
import {differenceBy} from 'es-toolkit';
import {useController} from 'react-hook-form';
import {invitationRule, unnamedMembers} from '../../entities/planWording';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useGuests} from '../../hooks/plans/useGuests';
import {RELOADS_PLANS} from '../../hooks/plans/usePlan';
import EmptyState from '../EmptyState';
import FormScreen from '../form/FormScreen';
import ScrollPage from '../ScrollPage';
import Text from '../Text';
import ChoiceList from './ChoiceList';
import FriendRows from './FriendRows';

interface Props {
    plan: Plan;
    friends: Person[];
}

export default function InviteForm({plan, friends}: Props) {
    const navigation = useNavigation();
    const {shareLink} = useGuests(plan.id);
    const invite = useApiMutation('inviteToPlan', RELOADS_PLANS);
    const form = useSchemaForm({
        schema: planInvitationSchema,
        defaultValues: {friendIds: []},
        onSubmit: ({friendIds}) => invite.mutateAsync({id: plan.id, friendIds}).then(navigation.close),
    });
    const {field, fieldState} = useController({control: form.control, name: 'friendIds'});
    const others = differenceBy(friends, plan.members, ({id}) => id);
    const room = PLAN_LIMITS.members - plan.members.length - unnamedMembers(plan);

    if ((room === 0 || others.length === 0) && !invite.isPending && !invite.isSuccess) {
        return (
            <ScrollPage>
                <EmptyState
                    icon="account-multiple-check-outline"
                    title={room === 0 ? `A plan takes ${PLAN_LIMITS.friends} friends` : 'No more friends to invite'}
                    message="Anyone else can use the guest link."
                    action={{title: 'Share the guest link', onPress: () => shareLink(plan)}}
                />
            </ScrollPage>
        );
    }
    return (
        <FormScreen form={form} submitTitle="Invite">
            <Text color="muted">{invitationRule(plan)}</Text>
            <ChoiceList label="Friends" chosen={field.value.length} limit={room} error={fieldState.error?.message}>
                <FriendRows friends={others} chosenIds={field.value} room={room} onChange={field.onChange} />
            </ChoiceList>
        </FormScreen>
    );
}
