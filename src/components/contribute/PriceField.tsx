import {formatPriceLevel, PRICE_LEVELS} from '@sevenish/contract';
import {useController} from 'react-hook-form';
import type {NewPlaceForm} from '../../entities/newPlaceForm';
import Field from '../form/Field';
import SegmentedControl from '../SegmentedControl';

const PRICES = PRICE_LEVELS.map(level => ({value: level, title: formatPriceLevel(level)}));

export default function PriceField() {
    const {field, fieldState} = useController<NewPlaceForm, 'priceLevel'>({name: 'priceLevel'});
    return (
        <Field label="Price" error={fieldState.error?.message}>
            <SegmentedControl label="Price" options={PRICES} value={field.value} onChange={field.onChange} />
        </Field>
    );
}
