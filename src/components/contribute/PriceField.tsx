import {formatPriceLevel, PRICE_LEVELS, type NewPlace} from '@sevenish/contract';
import {useController, type Control} from 'react-hook-form';
import Field from '../form/Field';
import SegmentedControl from '../SegmentedControl';

interface Props {
    control: Control<NewPlace>;
}

const PRICES = PRICE_LEVELS.map(level => ({value: level, title: formatPriceLevel(level)}));

export default function PriceField({control}: Props) {
    const {field, fieldState} = useController({control, name: 'priceLevel'});
    return (
        <Field label="Price" error={fieldState.error?.message}>
            <SegmentedControl label="Price" options={PRICES} value={field.value} onChange={field.onChange} />
        </Field>
    );
}
