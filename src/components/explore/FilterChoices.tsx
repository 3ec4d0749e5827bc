import {AMENITY_LABELS, formatPriceLevel, PRICE_LEVELS, TOPICS, type Box, type PlaceCard} from '@sevenish/contract';
import {
    FILTER_TITLES,
    formatMinRating,
    RATING_STEPS,
    toggled,
    type Filters,
    type FilterTopic,
} from '../../entities/filters';
import ChipGroup from '../ChipGroup';
import CuisineFilter from './CuisineFilter';
import HoursFilter from './HoursFilter';

interface Props {
    topic: FilterTopic;
    filters: Filters;
    onChange(change: Filters): void;
    places: readonly PlaceCard[];
    box: Box | undefined;
}

const RATINGS = [{value: 0, title: 'Any'}, ...RATING_STEPS.map(value => ({value, title: formatMinRating(value)}))];
const PRICES = PRICE_LEVELS.map(value => ({value, title: formatPriceLevel(value)}));
const FEATURES = TOPICS.map(value => ({value, title: AMENITY_LABELS[value]}));

export default function FilterChoices({topic, filters, onChange, places, box}: Props) {
    const {minRating = 0, price = [], cuisine, amenities = []} = filters;
    const label = FILTER_TITLES[topic];
    switch (topic) {
        case 'hours':
            return <HoursFilter filters={filters} box={box} onChange={onChange} />;
        case 'minRating':
            return (
                <ChipGroup
                    label={label}
                    role="radio"
                    options={RATINGS}
                    selected={[minRating]}
                    onPress={stars => onChange({minRating: stars})}
                />
            );
        case 'price':
            return (
                <ChipGroup
                    label={label}
                    role="checkbox"
                    options={PRICES}
                    selected={price}
                    onPress={level => onChange({price: toggled(price, level)})}
                />
            );
        case 'cuisine':
            return (
                <CuisineFilter selected={cuisine} places={places} onChange={chosen => onChange({cuisine: chosen})} />
            );
        case 'amenities':
            return (
                <ChipGroup
                    label={label}
                    role="checkbox"
                    options={FEATURES}
                    selected={amenities}
                    onPress={amenity => onChange({amenities: toggled(amenities, amenity)})}
                />
            );
    }
}
