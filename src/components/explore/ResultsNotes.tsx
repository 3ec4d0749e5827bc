import {caveat, type Findings} from '../../entities/findings';
import {useWhereabouts} from '../../services/location/useWhereabouts';
import Notice from '../Notice';

interface Props {
    findings: Findings | undefined;
    onLocate(): void;
}

const LOCATION_TROUBLE = {
    denied: {message: 'Location is off, so distances are hidden.', remedy: 'Turn on'},
    unavailable: {message: 'Your position couldn’t be found.', remedy: 'Try again'},
};

/** Whatever explains the list, before its first place. */
export default function ResultsNotes({findings, onLocate}: Props) {
    const {status} = useWhereabouts();
    const trouble = (status === 'denied' || status === 'unavailable') && LOCATION_TROUBLE[status];
    const note = findings && caveat(findings);
    return (
        <>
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
