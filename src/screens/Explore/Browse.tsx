import type {Area} from '@sevenish/contract';
import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import LocateButton from '../../components/explore/LocateButton';
import MapLayout from '../../components/explore/MapLayout';
import ResultsHeader from '../../components/explore/ResultsHeader';
import ResultsList from '../../components/explore/ResultsList';
import SearchControls from '../../components/explore/SearchControls';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PanelStop} from '../../entities/panelStops';
import {useExplore} from '../../hooks/explore/useExplore';
import {useLocateMe} from '../../hooks/explore/useLocateMe';
import {usePosition} from '../../hooks/location/useDistance';
import {useBackButton} from '../../hooks/navigation/useBackButton';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Explore', hidden: true}};

export default function Browse() {
    const {platform, offlineCopies} = useServices();
    const {Map} = platform.views;
    const navigation = useNavigation();
    const explore = useExplore();
    const locateMe = useLocateMe(() => explore.goTo(undefined));
    const [stop, setStop] = useState<PanelStop>('middle');

    const awaitsRows = !explore.results && !explore.error;
    useEffect(() => {
        if (!awaitsRows) {
            offlineCopies.load();
        }
    }, [offlineCopies, awaitsRows]);

    // The keyboard would hide a panel at any stop but the highest.
    const movePanel = useCallback((next: PanelStop) => {
        setStop(next);
        if (next !== 'high') {
            Keyboard.dismiss();
        }
    }, []);

    useBackButton(Map && stop === 'high' ? () => movePanel('middle') : undefined);

    function goToArea({name, bbox}: Area) {
        explore.goTo({kind: 'area', name, box: bbox}, {name: ''});
        movePanel('middle');
    }

    const addPlace = () => navigation.openModal('Contribute/AddPlace');
    const locateButton = <LocateButton located={usePosition() !== undefined} onPress={locateMe} />;
    const controls = (
        <SearchControls explore={explore} onFocus={() => movePanel('high')} onSubmit={() => movePanel('middle')}>
            {!Map && locateButton}
        </SearchControls>
    );
    const header = <ResultsHeader explore={explore} onAddPlace={addPlace} />;
    const list = <ResultsList explore={explore} onArea={goToArea} onLocate={locateMe} onAddPlace={addPlace} />;

    return Map ? (
        <MapLayout Map={Map} explore={explore} stop={stop} onStop={movePanel} {...{controls, locateButton, header}}>
            {list}
        </MapLayout>
    ) : (
        <>
            {controls}
            {header}
            {list}
        </>
    );
}
