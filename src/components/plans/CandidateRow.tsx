import type {Suggestion} from '@sevenish/contract';
import {compact, union} from 'es-toolkit';
import type {Candidate} from '../../entities/planCandidates';
import {useDistance} from '../../hooks/location/useDistance';
import ChoiceRow from '../ChoiceRow';
import PlaceThumbnail from '../places/PlaceThumbnail';

interface Props {
    place: Candidate;
    /** Why it is offered, if it was suggested. */
    suggestion?: Suggestion;
    selected: boolean;
    /** The plan has no room for another. */
    full: boolean;
    onPress(): void;
}

export default function CandidateRow({place, suggestion, selected, full, onPress}: Props) {
    const notes = union(suggestion ? [...suggestion.reasons, ...suggestion.unknowns] : [], [place.hours.label]);
    return (
        <ChoiceRow
            role="checkbox"
            leading={<PlaceThumbnail place={place} size={44} />}
            title={place.name}
            subtitle={compact([useDistance(place), ...notes]).join(' · ')}
            selected={selected}
            disabled={!selected && (full || place.hours.hours === 'closed')}
            onPress={onPress}
        />
    );
}
