import {CREW_LIMITS, crewNameSchema, type Crew} from '@sevenish/contract';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {CrewsRoutes} from '../../definitions/routes/Crews';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {RELOADS_CREWS, useCrew} from '../../hooks/crews/useCrew';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';

export const options: ScreenOptions = {topBar: {title: 'Rename crew'}};

function NameForm({crew: {id, name}}: {crew: Crew}) {
    const navigation = useNavigation();
    const rename = useApiMutation('renameCrew', RELOADS_CREWS);
    const form = useSchemaForm({
        schema: crewNameSchema,
        defaultValues: {name},
        onSubmit: values => rename.mutateAsync({id, ...values}).then(navigation.close),
    });
    return (
        <FormScreen form={form} submitTitle="Save">
            <TextField
                control={form.control}
                name="name"
                label="Name"
                hint="It changes for everyone in the crew."
                limit={CREW_LIMITS.name}
                autoFocus
                returnKeyType="done"
                onSubmitEditing={form.submit}
            />
        </FormScreen>
    );
}

export default function Rename({crewId}: CrewsRoutes['Crews/Rename']) {
    return <QueryState query={useCrew(crewId)}>{crew => <NameForm crew={crew} />}</QueryState>;
}
