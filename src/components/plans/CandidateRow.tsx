import {describeFood, type Suggestion} from '@sevenish/contract';
import {compact, difference} from 'es-toolkit';
import type {Candidate} from '../../entities/planCandidates';
import {inOneLine, withoutPlainOpen} from '../../entities/suggestionWording';
import {useDistance} from '../../hooks/location/useDistance';
import {keepUnits} from '../../utils/keepUnits';
import ChoiceRow from '../ChoiceRow';
import PlaceThumbnail from '../places/PlaceThumbnail';

interface Props {
    place: Candidate;
    /** Why the place was suggested, if it was. */
    suggestion?: Suggestion;
    selected: boolean;
    /** The plan has as many places as it can take. */
    full: boolean;
    onPress(): void;
}

export default function CandidateRow({place, suggestion, selected, full, onPress}: Props) {
    const what = compact([describeFood(place), useDistance(place), place.hours.label]);
    const why = suggestion ? difference([...suggestion.reasons, ...suggestion.unknowns], what) : [];
    const lines = [what, why].map(withoutPlainOpen).map(inOneLine);
    return (
        <ChoiceRow
            role="checkbox"
            leading={<PlaceThumbnail place={place} size={44} />}
            title={place.name}
            subtitle={keepUnits(compact(lines).join('\n'))}
            selected={selected}
            disabled={!selected && (full || place.hours.hours === 'closed')}
            onPress={onPress}
        />
    );
}
