import {displayNameSchema, MAX_DISPLAY_NAME_LENGTH} from '@sevenish/contract';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useUpdateAccount} from '../../hooks/session/useAccount';
import {useServices} from '../../hooks/useServices';
import {invalidate} from '../../services/api/keys';

export const options: ScreenOptions = {topBar: {title: 'Your name'}};

function NameForm({displayName}: {displayName: string}) {
    const {queries} = useServices();
    const navigation = useNavigation();
    const update = useUpdateAccount();
    const form = useSchemaForm({
        schema: displayNameSchema,
        defaultValues: {displayName},
        async onSubmit(values) {
            await update.mutateAsync(values);
            void invalidate(queries, 'getRatingSummary', 'listPlacePhotos', 'listMyPhotos');
            await navigation.close();
        },
    });

    return (
        <FormScreen form={form} submitTitle="Save">
            <TextField
                control={form.control}
                name="displayName"
                label="Display name"
                hint="Shown to friends, and beside your ratings and photos."
                limit={MAX_DISPLAY_NAME_LENGTH}
                autoFocus
                autoComplete="name"
                autoCapitalize="words"
                returnKeyType="done"
                onSubmitEditing={form.submit}
            />
        </FormScreen>
    );
}

export default function EditName() {
    const account = useFreshQuery('getAccount', undefined, {meta: {persist: false}});
    return <QueryState query={account}>{({displayName}) => <NameForm displayName={displayName} />}</QueryState>;
}
