import {formatPriceLevel, PRICE_LEVELS} from '@sevenish/contract';
import Field from '../form/Field';
import SegmentedControl from '../SegmentedControl';

interface Props {
    priceLevel: number | null | undefined;
    onChange(priceLevel: number | null): void;
}

const PRICES = PRICE_LEVELS.map(level => ({value: level as number, title: formatPriceLevel(level)}));
const MEANINGS = ['Cheap', 'Moderate', 'Expensive', 'Very expensive'];

export default function CostField({priceLevel, onChange}: Props) {
    return (
        <Field
            label="What did it cost? (optional)"
            hint={
                priceLevel
                    ? `${MEANINGS[priceLevel - 1]}. Tap it again to clear it.`
                    : 'This isn’t shown with your name.'
            }>
            <SegmentedControl
                label="What it cost"
                options={PRICES}
                value={priceLevel}
                onChange={level => onChange(level === priceLevel ? null : level)}
            />
        </Field>
    );
}
