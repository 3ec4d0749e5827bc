import {CUISINE_LABELS, CUISINES, type Cuisine, type PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import {FILTER_TITLES, toggled} from '../../entities/filters';
import {cuisinesByPopularity} from '../../entities/searchResults';
import Button from '../Button';
import ChipGroup from '../ChipGroup';

interface Props {
    selected: Cuisine[] | undefined;
    onChange(cuisines: Cuisine[]): void;
    /** The commonest cuisines among these places are offered first. */
    places: readonly PlaceCard[];
}

const FIRST_OFFERED = 11;

export default function CuisineFilter({selected = [], onChange, places}: Props) {
    const [offered, setOffered] = useState(() => {
        const likely = [...selected, ...cuisinesByPopularity(places).slice(0, FIRST_OFFERED)];
        return CUISINES.filter(cuisine => likely.includes(cuisine));
    });
    return (
        <ChipGroup
            label={FILTER_TITLES.cuisine}
            role="checkbox"
            options={offered.map(value => ({value, title: CUISINE_LABELS[value]}))}
            selected={selected}
            onPress={cuisine => onChange(toggled(selected, cuisine))}>
            {offered.length < CUISINES.length && (
                <Button kind="plain" compact title="All cuisines" onPress={() => setOffered(CUISINES)} />
            )}
        </ChipGroup>
    );
}
