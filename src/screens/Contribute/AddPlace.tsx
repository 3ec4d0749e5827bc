import type {InputOf, NewPlace} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import {FormProvider} from 'react-hook-form';
import AddressFields from '../../components/contribute/AddressFields';
import CuisineField from '../../components/contribute/CuisineField';
import HoursEditor from '../../components/contribute/HoursEditor';
import NameField from '../../components/contribute/NameField';
import NamesakeNotice from '../../components/contribute/NamesakeNotice';
import PriceField from '../../components/contribute/PriceField';
import Receipt from '../../components/contribute/Receipt';
import FormScreen from '../../components/form/FormScreen';
import type {ScreenOptions} from '../../definitions/Navigator';
import {hoursRowsOf} from '../../entities/hoursSets';
import {newPlaceFormSchema} from '../../entities/newPlaceForm';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {newId} from '../../utils/newId';

export const options: ScreenOptions = {topBar: {title: 'Add a place'}};

/** An unanswered request may have arrived, so a retry has the same id and says whether the form changed. */
function nextTry(place: NewPlace, lastTry: InputOf<'addRestaurant'> = place): InputOf<'addRestaurant'> {
    const {clientId = newId(), revision = 0, ...before} = lastTry;
    return {...place, clientId, revision: isEqual(place, before) ? revision : revision + 1};
}

export default function AddPlace() {
    const addition = useApiMutation('addRestaurant', {invalidates: ['listMyAdditions', 'getMyStats']});
    const form = useSchemaForm({
        schema: newPlaceFormSchema,
        defaultValues: {
            name: '',
            address: '',
            lat: undefined,
            lng: undefined,
            cuisines: [],
            priceLevel: undefined,
            hours: [],
        },
        onSubmit: place =>
            addition.mutateAsync(nextTry({...place, hours: hoursRowsOf(place.hours)}, addition.variables)),
    });

    if (addition.data?.status === 'live') {
        const outcome = `${addition.data.name} is already on the map, as you first sent it.`;
        return <Receipt title="Approved" message={`${outcome} If a detail is wrong, report it from its page.`} />;
    }
    if (addition.data) {
        const {name, possibleDuplicate} = addition.data;
        const next = possibleDuplicate
            ? `${name} is flagged as a possible duplicate, so a moderator will compare the two.`
            : `${name} will be on the map once a moderator approves it.`;
        return <Receipt title="Pending review" message={`${next} You can follow it in the You tab.`} />;
    }
    return (
        <FormProvider {...form}>
            <FormScreen form={form} submitTitle="Submit for review">
                <NameField returnKeyType="next" onSubmitEditing={() => form.setFocus('address')} />
                <AddressFields />
                <NamesakeNotice control={form.control} />
                <CuisineField />
                <PriceField />
                <HoursEditor label="Opening hours (optional)" />
            </FormScreen>
        </FormProvider>
    );
}
