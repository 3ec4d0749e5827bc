import {CREW_LIMITS, crewAdditionSchema, type Crew} from '@sevenish/contract';
import FriendsField from '../../components/crews/FriendsField';
import FormScreen from '../../components/form/FormScreen';
import QueryState from '../../components/QueryState';
import SkeletonRows from '../../components/SkeletonRows';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {CrewsRoutes} from '../../definitions/routes/Crews';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {RELOADS_CREWS, useCrew} from '../../hooks/crews/useCrew';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';

export const options: ScreenOptions = {topBar: {title: 'Add friends'}};

function AdditionForm({crew}: {crew: Crew}) {
    const navigation = useNavigation();
    const add = useApiMutation('addCrewMembers', RELOADS_CREWS);
    const form = useSchemaForm({
        schema: crewAdditionSchema,
        defaultValues: {friendIds: []},
        onSubmit: ({friendIds}) => add.mutateAsync({id: crew.id, friendIds}).then(navigation.close),
    });
    return (
        <FormScreen form={form} disabled={!form.dirty} submitTitle="Add to the crew">
            <Text color="muted">They get the crew’s list, and its chat and plans from now on.</Text>
            <FriendsField
                control={form.control}
                room={CREW_LIMITS.members - crew.memberCount}
                alreadyIn={crew.members}
            />
        </FormScreen>
    );
}

export default function Add({crewId}: CrewsRoutes['Crews/Add']) {
    return (
        <QueryState query={useCrew(crewId)} skeleton={<SkeletonRows leading="avatar" />}>
            {crew => <AdditionForm crew={crew} />}
        </QueryState>
    );
}
