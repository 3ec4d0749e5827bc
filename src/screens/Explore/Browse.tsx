import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import ExploreHeader from '../../components/explore/ExploreHeader';
import LocateButton from '../../components/explore/LocateButton';
import LocationTrouble from '../../components/explore/LocationTrouble';
import MapLayout from '../../components/explore/MapLayout';
import ResultsList from '../../components/explore/ResultsList';
import SearchControls from '../../components/explore/SearchControls';
import VoteButton from '../../components/explore/VoteButton';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PanelStop} from '../../entities/panelStops';
import {useExplore} from '../../hooks/explore/useExplore';
import {useLocateMe} from '../../hooks/explore/useLocateMe';
import {useShortlist} from '../../hooks/explore/useShortlist';
import {useMeasuredHeight} from '../../hooks/layout/useMeasuredHeight';
import {usePosition} from '../../hooks/location/useDistance';
import {useBackButton} from '../../hooks/navigation/useBackButton';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Explore', hidden: true}};

export default function Browse() {
    const {platform, offlineCopies, socket} = useServices();
    const {Map} = platform.views;
    const navigation = useNavigation();
    const openPlace = useOpenPlace();
    const explore = useExplore();
    const {trips, noteEditing} = explore;
    const shortlist = useShortlist(explore);
    const locateMe = useLocateMe(explore.searchNearby);
    const [stop, setStop] = useState<PanelStop>('middle');
    const [voteButtonHeight, measureVoteButton] = useMeasuredHeight(64);

    const awaitsRows = !explore.data && !explore.error;
    useEffect(() => {
        if (!awaitsRows) {
            // Wait for the socket, since opening it would reload every copy.
            socket.afterAttempt(offlineCopies.load);
        }
    }, [offlineCopies, socket, awaitsRows]);

    // The keyboard would hide a panel at any stop but the highest.
    const movePanel = useCallback(
        (next: PanelStop) => {
            setStop(next);
            if (next !== 'high') {
                Keyboard.dismiss();
                noteEditing(false);
            }
        },
        [noteEditing],
    );

    // Lower the panel when the search moves to another area, so that the map shows.
    useEffect(() => setStop(current => (current === 'high' ? 'middle' : current)), [trips]);
    useBackButton(Map && stop === 'high' ? () => movePanel('middle') : shortlist.ids && shortlist.cancel);

    const locateButton = <LocateButton located={usePosition() !== undefined} onPress={locateMe} />;
    const controls = (
        <SearchControls
            floating
            search={explore}
            onFocus={() => movePanel('high')}
            onSubmit={() => movePanel('middle')}>
            {!Map && locateButton}
        </SearchControls>
    );
    const header = <ExploreHeader search={explore} shortlist={shortlist} />;
    const list = (
        <ResultsList
            search={explore}
            onPress={shortlist.ids ? shortlist.toggle : openPlace}
            tickedIds={shortlist.ids}
            notice={explore.data && !explore.words ? <LocationTrouble onLocate={locateMe} /> : undefined}
            onSubmit={() => movePanel('middle')}
            onAddPlace={() => navigation.openModal('Contribute/AddPlace')}
            roomBelow={voteButtonHeight}
        />
    );

    return (
        <>
            {Map ? (
                <MapLayout
                    Map={Map}
                    explore={explore}
                    stop={stop}
                    onStop={movePanel}
                    {...{controls, locateButton, header}}>
                    {list}
                </MapLayout>
            ) : (
                <>
                    {controls}
                    {header}
                    {list}
                </>
            )}
            {stop !== 'low' && (shortlist.ids || explore.places.length > 1) && (
                <VoteButton shortlist={shortlist} onLayout={measureVoteButton} />
            )}
        </>
    );
}
