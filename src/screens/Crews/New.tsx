import {CREW_LIMITS, crewAdditionSchema, crewNameSchema} from '@sevenish/contract';
import {useState} from 'react';
import FriendsField from '../../components/crews/FriendsField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import LeftOutNotice from '../../components/people/LeftOutNotice';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {CrewsRoutes} from '../../definitions/routes/Crews';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {RELOADS_CREWS} from '../../hooks/crews/useCrew';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import {newId} from '../../utils/newId';

export const options: ScreenOptions = {topBar: {title: 'New crew'}};

const schema = crewNameSchema.concat(crewAdditionSchema);

export default function New({planId, friendIds = []}: CrewsRoutes['Crews/New']) {
    const {notices} = useServices();
    const navigation = useNavigation();
    const create = useApiMutation('createCrew', RELOADS_CREWS);
    const [clientId] = useState(newId);
    const form = useSchemaForm({
        schema,
        defaultValues: {name: '', friendIds},
        async onSubmit(values) {
            const {id, repeated} = await create.mutateAsync({...values, planId, clientId});
            await navigation.showInTab('People', {route: 'Crews/Show', params: {crewId: id}});
            if (repeated) {
                notices.toast('Your earlier try went through. Check the name and who’s in.');
            }
        },
    });
    return (
        <FormScreen form={form} submitTitle="Make the crew">
            <Text color="muted">
                A crew shares a chat and a list of places. It remembers where you’ve been, and anyone in it can start
                the next plan.
            </Text>
            <TextField
                control={form.control}
                name="name"
                label="Name"
                placeholder="Friday crew"
                limit={CREW_LIMITS.name}
                returnKeyType="done"
            />
            <LeftOutNotice personIds={friendIds} />
            <FriendsField control={form.control} room={CREW_LIMITS.members - 1} />
        </FormScreen>
    );
}
