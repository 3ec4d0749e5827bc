import {countOf} from '@sevenish/contract';
import {useState} from 'react';
import type {Takeout} from '../../entities/takeout';
import {describeChosen, describeSaved} from '../../entities/takeoutWording';
import {useCurrentArea} from '../../hooks/areas/useCurrentArea';
import {useDiscardGuard} from '../../hooks/navigation/useDiscardGuard';
import {useAccount} from '../../hooks/session/useAccount';
import {useEntrySelection} from '../../hooks/takeout/useEntrySelection';
import {useImport} from '../../hooks/takeout/useImport';
import {messageOf} from '../../services/api/errors';
import AreaPicker from '../areas/AreaPicker';
import Receipt from '../contribute/Receipt';
import OfflineBanner from '../OfflineBanner';
import ImportProgress from './ImportProgress';
import ImportSummary from './ImportSummary';
import Review from './Review';

interface Props {
    takeout: Takeout;
    /** Set when the entries are that list's own names. */
    listId?: string;
}

/** From what was read to saved lists: the area, the search, the review and the receipt. */
export default function ImportSteps({takeout, listId}: Props) {
    const {findings, progress, finding, saving, toggle} = useImport(listId);
    const selection = useEntrySelection(takeout.entries);
    const nearby = useCurrentArea().area?.name;
    const {homeAreaName} = useAccount();
    const [pickedArea, setPickedArea] = useState<string>();
    const [pickingArea, setPickingArea] = useState(false);
    const area = pickedArea ?? nearby ?? homeAreaName;
    useDiscardGuard(!saving.isSuccess && (!listId || findings !== undefined));

    if (findings && saving.isSuccess) {
        return <Receipt {...describeSaved(findings, saving.data)} />;
    }
    if (findings && saving.isPending) {
        return <ImportProgress icon="bookmark-outline" title={`Saving ${describeChosen(findings)}`} share={progress} />;
    }
    if (findings) {
        const failure = saving.error && `${messageOf(saving.error)} Saving again adds only what is missing.`;
        return (
            <Review findings={findings} failure={failure} onToggle={toggle} onSave={() => saving.mutate(findings)} />
        );
    }
    if (finding.isPending) {
        const title = `Looking for ${countOf(selection.entries.length, 'place')}`;
        return <ImportProgress icon="map-search-outline" title={title} share={progress} />;
    }
    return (
        <>
            <OfflineBanner message="Reconnect to look for your places." />
            {pickingArea ? (
                <AreaPicker
                    selectedName={area}
                    onPick={({name}) => {
                        setPickedArea(name);
                        setPickingArea(false);
                    }}
                />
            ) : (
                <ImportSummary
                    takeout={takeout}
                    selection={selection}
                    area={area}
                    failure={finding.error && messageOf(finding.error)}
                    onChangeArea={() => setPickingArea(true)}
                    onFind={() => (area ? finding.mutate({area, entries: selection.entries}) : setPickingArea(true))}
                />
            )}
        </>
    );
}
