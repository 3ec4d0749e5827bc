import type {Box, ListPin} from '@sevenish/contract';
import {useCallback, useEffect, useEffectEvent, useRef, useState, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MapHandle, MapProps} from '../../definitions/Views';
import {frameNear, frameOfList} from '../../entities/listFrames';
import {useLocateMe} from '../../hooks/explore/useLocateMe';
import {usePosition} from '../../hooks/location/useDistance';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import LocateButton from '../explore/LocateButton';
import PlacesMap from '../explore/PlacesMap';

interface Props {
    Map: ComponentType<MapProps>;
    /** At least one. */
    pins: ListPin[];
    /** The map moves to the pins when this changes, and stays put through a reload. */
    searchKey: string;
}

const styles = StyleSheet.create({
    map: {flex: 1, overflow: 'hidden'},
    locate: {position: 'absolute', right: GUTTER, bottom: GUTTER},
});

const isSaved = () => true;
const describe = ({name}: ListPin) => ({title: name});

export default function ListMap({Map, pins, searchKey}: Props) {
    const {location} = useServices();
    const navigation = useNavigation();
    const position = usePosition();
    const map = useRef<MapHandle>(null);
    const [initialBox] = useState(() => frameOfList(pins, position));
    const [view, setView] = useState<Box>(initialBox);
    const open = useCallback(({id}: ListPin) => navigation.push('Places/Show', {placeId: id}), [navigation]);
    const locateMe = useLocateMe(() => {
        const state = location.store.getState();
        if (state.status === 'found') {
            map.current?.show(frameNear(state.position));
        }
    });

    const framed = useRef(searchKey);
    const showPins = useEffectEvent(() => map.current?.show(frameOfList(pins, position)));
    useEffect(() => {
        if (framed.current !== searchKey) {
            framed.current = searchKey;
            showPins();
        }
    }, [searchKey]);

    return (
        <View style={styles.map}>
            <PlacesMap
                {...{Map, map, view, initialBox, isSaved, describe}}
                places={pins}
                ranked={pins}
                onSettle={setView}
                onOpen={open}
            />
            <View style={styles.locate}>
                <LocateButton located={position !== undefined} onPress={locateMe} />
            </View>
        </View>
    );
}
