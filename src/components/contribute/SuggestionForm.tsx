import {EDIT_LIMITS, type Place} from '@sevenish/contract';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {changesIn, fillEditForm, schemaFor, type EditSubject} from '../../entities/editForm';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import AddressFields from './AddressFields';
import ClosureField from './ClosureField';
import CuisineField from './CuisineField';
import FactsField from './FactsField';
import FormSubject from './FormSubject';
import HoursEditor from './HoursEditor';
import NameField from './NameField';
import PriceField from './PriceField';
import Receipt from './Receipt';

interface Props {
    place: Place;
    subject: EditSubject;
}

export default function SuggestionForm({place: latest, subject}: Props) {
    // Edits are compared with the place as first shown, even if it reloads while the person types.
    const [place] = useState(latest);
    const suggestion = useApiMutation('suggestEdit', {invalidates: ['listMyEdits']});
    const form = useSchemaForm({
        schema: schemaFor(subject),
        defaultValues: fillEditForm(place),
        onSubmit: values =>
            suggestion.mutateAsync({id: place.id, ...changesIn(values, place, subject), note: values.note}),
    });

    if (suggestion.data) {
        const checker = place.claimed ? 'the restaurant or a moderator' : 'a moderator';
        const message = `Thank you. It will show once ${checker} has checked it. You can follow it in the You tab.`;
        return <Receipt title="Pending review" message={message} />;
    }
    return (
        <FormProvider {...form}>
            <FormScreen form={form} submitTitle="Submit for review">
                <FormSubject placeId={place.id} />
                {subject === 'hours' && <HoursEditor label="Opening hours" />}
                {subject === 'closure' && <ClosureField />}
                {subject === 'facts' && <FactsField />}
                {subject === 'address' && <AddressFields listedAt={place} />}
                {subject === 'details' && (
                    <>
                        <NameField />
                        <CuisineField />
                        <PriceField />
                    </>
                )}
                <TextField
                    control={form.control}
                    name="note"
                    label="How do you know? (optional)"
                    placeholder="It says so on the door"
                    hint="Only moderators see this."
                    limit={EDIT_LIMITS.note}
                />
            </FormScreen>
        </FormProvider>
    );
}
