import {countOf} from '@sevenish/contract';
import {useState} from 'react';
import type {Takeout} from '../../entities/takeout';
import {describeChosen, describeSaved} from '../../entities/takeoutWording';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useCurrentArea} from '../../hooks/areas/useCurrentArea';
import {useDiscardGuard} from '../../hooks/navigation/useDiscardGuard';
import {useAccount} from '../../hooks/session/useAccount';
import {useEntrySelection} from '../../hooks/takeout/useEntrySelection';
import {useImport} from '../../hooks/takeout/useImport';
import {messageOf} from '../../services/api/errors';
import AreaPicker from '../areas/AreaPicker';
import Button from '../Button';
import Receipt from '../contribute/Receipt';
import Notice from '../Notice';
import OfflineBanner from '../OfflineBanner';
import QueryState from '../QueryState';
import SectionHeader from '../SectionHeader';
import ImportProgress from './ImportProgress';
import ImportSummary from './ImportSummary';
import Review from './Review';

interface Props {
    takeout: Takeout;
    /** Set when retrying that list's name-only entries. */
    listId?: string;
}

/** The steps after reading a file: choose the area, search, review and save. */
export default function ImportSteps({takeout, listId}: Props) {
    // Entries that are already saved as names. Retrying them needs only an area.
    const [unfound, setUnfound] = useState(listId ? takeout.entries : undefined);
    const isRetry = unfound !== undefined;
    const {findings, progress, finding, saving, toggle, startOver} = useImport(listId);
    const existing = useApiQuery('listLists', {});
    const selection = useEntrySelection(takeout, existing.data?.items);
    const entries = unfound ?? selection.entries;
    const nearby = useCurrentArea().area?.name;
    const {homeAreaName} = useAccount();
    const [pickedArea, setPickedArea] = useState<string>();
    const [pickingArea, setPickingArea] = useState(isRetry);
    const area = pickedArea ?? nearby ?? homeAreaName;
    const toSave = findings?.filter(({chosenIds}) => !isRetry || chosenIds.length > 0) ?? [];
    const mayBeElsewhere = findings?.filter(({chosenIds, entry}) => chosenIds.length === 0 && !entry.bbox) ?? [];
    const findIn = (name: string) => finding.mutate({area: name, entries});
    const findFailure = finding.error && messageOf(finding.error);
    useDiscardGuard(!saving.isSuccess && (!isRetry || toSave.length > 0));

    function changeArea() {
        startOver();
        setPickingArea(true);
    }

    function pickArea(name: string) {
        setPickedArea(name);
        setPickingArea(false);
    }

    function lookElsewhere() {
        setUnfound(mayBeElsewhere.map(({entry}) => entry));
        changeArea();
    }

    if (saving.isSuccess) {
        return (
            <Receipt {...describeSaved(toSave, saving.data)}>
                {mayBeElsewhere.length > 0 && (
                    <Button
                        kind="tinted"
                        title={`Try ${countOf(mayBeElsewhere.length, 'name')} in another area`}
                        onPress={lookElsewhere}
                    />
                )}
            </Receipt>
        );
    }
    if (saving.isPending) {
        return <ImportProgress icon="bookmark-outline" title={`Saving ${describeChosen(toSave)}`} share={progress} />;
    }
    if (findings) {
        return (
            <Review
                findings={findings}
                toSave={toSave}
                failure={
                    saving.error && `${messageOf(saving.error)} What was saved stays, and saving again adds the rest.`
                }
                onToggle={toggle}
                onSave={() => saving.mutate(toSave)}
                onChangeArea={changeArea}
            />
        );
    }
    if (finding.isPending) {
        const title = `Looking for ${countOf(entries.length, 'place')}`;
        return <ImportProgress icon="map-search-outline" title={title} share={progress} />;
    }
    return (
        <>
            <OfflineBanner message="Reconnect to look for your places." />
            {pickingArea ? (
                <>
                    {findFailure ? <Notice tone="danger" icon="alert-circle-outline" message={findFailure} /> : null}
                    <SectionHeader title={`Where to look for ${countOf(entries.length, 'place')}`} />
                    <AreaPicker
                        selectedName={isRetry ? null : area}
                        onPick={({name}) => (isRetry ? findIn : pickArea)(name)}
                    />
                </>
            ) : (
                <QueryState query={existing}>
                    {({items}) => (
                        <ImportSummary
                            existing={items}
                            takeout={takeout}
                            selection={selection}
                            area={area}
                            failure={findFailure}
                            onChangeArea={changeArea}
                            onFind={() => (area ? findIn(area) : changeArea())}
                        />
                    )}
                </QueryState>
            )}
        </>
    );
}
