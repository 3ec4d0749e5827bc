import {claimFormSchema} from '@sevenish/contract';
import FormSubject from '../../components/contribute/FormSubject';
import Receipt from '../../components/contribute/Receipt';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useClaim} from '../../hooks/contribute/useClaim';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useAccount} from '../../hooks/session/useAccount';

interface Props {
    placeId: string;
}

export const options: ScreenOptions = {topBar: {title: 'Claim this place'}};

export default function Claim({placeId}: Props) {
    const {displayName, email} = useAccount();
    const claim = useClaim();
    const form = useSchemaForm({
        schema: claimFormSchema,
        defaultValues: {name: displayName, role: '', businessEmail: ''},
        onSubmit: values => claim.mutateAsync({...values, id: placeId}),
    });

    if (claim.isSuccess) {
        return (
            <Receipt
                title="Claim sent"
                message={`The rest happens in the web portal. Once your claim is approved, we’ll send the link to ${email}.`}
            />
        );
    }
    return (
        <FormScreen form={form} submitTitle="Send claim">
            <FormSubject placeId={placeId} />
            <Text color="muted">Claiming is free. It lets you add header photos and keep the details right.</Text>
            <TextField
                control={form.control}
                name="name"
                label="Your name"
                autoComplete="name"
                autoCapitalize="words"
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('role')}
            />
            <TextField
                control={form.control}
                name="role"
                label="Your role"
                placeholder="Owner, manager, chef…"
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('businessEmail')}
            />
            <TextField
                control={form.control}
                name="businessEmail"
                label="Business e-mail"
                hint="If you can, use the restaurant’s own domain."
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="send"
                onSubmitEditing={form.submit}
            />
        </FormScreen>
    );
}
