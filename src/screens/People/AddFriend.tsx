import {friendAddressSchema} from '@sevenish/contract';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import InviteOffer from '../../components/people/InviteOffer';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import {isRefusal} from '../../services/api/errors';
import {wholeList} from '../../services/api/queries';

export const options: ScreenOptions = {topBar: {title: 'Add by e-mail'}};

export default function AddFriend() {
    const {api, queries, notices} = useServices();
    const navigation = useNavigation();
    const [unknownAddress, setUnknownAddress] = useState<string>();
    const request = useApiMutation('sendFriendRequest', {
        invalidates: ['listFriendRequests', 'listFriends'],
        async whenResendRefused(refusal, {email}) {
            const requests = await queries.fetchQuery({...wholeList(api, 'listFriendRequests'), staleTime: 0});
            const sent = requests.find(each => each.email === email);
            return sent ? {id: sent.id, state: 'pending' as const} : Promise.reject(refusal);
        },
    });
    const form = useSchemaForm({
        schema: friendAddressSchema,
        defaultValues: {email: ''},
        async onSubmit({email}) {
            try {
                const {state} = await request.mutateAsync({email});
                notices.toast(state === 'accepted' ? 'They asked too, so you’re now friends.' : 'Request sent.');
                await navigation.close();
            } catch (error) {
                if (!isRefusal(error, 'UNKNOWN_EMAIL')) {
                    throw error;
                }
                setUnknownAddress(email);
            }
        },
    });
    const isUnknown = useWatch({control: form.control, name: 'email'}).trim().toLowerCase() === unknownAddress;

    return (
        <FormScreen form={{...form, dirty: form.dirty && !isUnknown}} submitTitle="Send request">
            <TextField
                control={form.control}
                name="email"
                label="Your friend’s e-mail"
                hint="The address that they sign in with. They’ll see your name and photo."
                placeholder="name@example.com"
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                enterKeyHint="send"
                onSubmitEditing={form.submit}
            />
            {isUnknown && <InviteOffer />}
        </FormScreen>
    );
}
