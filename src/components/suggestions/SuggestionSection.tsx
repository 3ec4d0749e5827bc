import type {Plan, Suggestion} from '@sevenish/contract';
import SectionHeader from '../SectionHeader';
import AddToBallot from './AddToBallot';
import SuggestionRow from './SuggestionRow';

interface Props {
    title: string;
    plan: Plan;
    places: Suggestion[];
}

export default function SuggestionSection({title, plan, places}: Props) {
    return (
        <>
            {places.length > 0 && <SectionHeader title={title} />}
            {places.map(place => (
                <SuggestionRow key={place.id} place={place}>
                    <AddToBallot plan={plan} place={place} />
                </SuggestionRow>
            ))}
        </>
    );
}
