import type {Area} from '@sevenish/contract';
import {caveat, type Findings} from '../../entities/findings';
import {useWhereabouts} from '../../services/location/useWhereabouts';
import MenuRow from '../MenuRow';
import Notice from '../Notice';

interface Props {
    findings: Findings | undefined;
    areas: readonly Area[];
    onArea(area: Area): void;
    onLocate(): void;
}

const LOCATION_TROUBLE = {
    denied: {message: 'Location is off, so distances are hidden.', remedy: 'Turn on'},
    unavailable: {message: 'Your position couldn’t be found.', remedy: 'Try again'},
};

/** What comes before the first place: areas to go to, and anything that explains the list. */
export default function ResultsNotes({findings, areas, onArea, onLocate}: Props) {
    const {status} = useWhereabouts();
    const trouble = (status === 'denied' || status === 'unavailable') && LOCATION_TROUBLE[status];
    const note = findings && caveat(findings);
    return (
        <>
            {areas.map(area => (
                <MenuRow
                    key={area.id}
                    icon="map-marker-radius-outline"
                    title={`Go to ${area.name}`}
                    onPress={() => onArea(area)}
                />
            ))}
            {note ? <Notice tone="neutral" icon="magnify" message={note} /> : null}
            {trouble && findings && !findings.search.q && (
                <Notice
                    tone="neutral"
                    icon="map-marker-off-outline"
                    message={trouble.message}
                    action={{title: trouble.remedy, onPress: onLocate}}
                />
            )}
        </>
    );
}
