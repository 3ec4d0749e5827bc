import {compact} from 'es-toolkit';
import type {Candidate} from '../../entities/planCandidates';
import {useDistance} from '../../hooks/location/useDistance';
import ChoiceRow from '../ChoiceRow';
import PlaceThumbnail from '../places/PlaceThumbnail';

interface Props {
    place: Candidate;
    selected: boolean;
    /** The plan has no room for another. */
    full: boolean;
    onPress(): void;
}

export default function CandidateRow({place, selected, full, onPress}: Props) {
    return (
        <ChoiceRow
            role="checkbox"
            leading={<PlaceThumbnail place={place} size={44} />}
            title={place.name}
            subtitle={compact([useDistance(place), place.hours.label]).join(' · ')}
            selected={selected}
            disabled={!selected && (full || place.hours.hours === 'closed')}
            onPress={onPress}
        />
    );
}
